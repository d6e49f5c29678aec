import { importProducts } from '@contracts/productImport';
import { stockChanges } from '@contracts/stockCopy';

/** Imports products that are Paracetamol in viên unless they say otherwise. */
export const bringIn = (owner, products, contract = importProducts) =>
  owner.send(contract, {
    products: products.map((fields, index) => ({
      row: index + 2,
      name: 'Paracetamol 500mg',
      unit: 'viên',
      ...fields,
    })),
  });

/** A small pharmacy's products as a phone gets them, by name and maker. */
export async function productsOf(person) {
  const { products } = await person.send(stockChanges, { after: null });
  return products.toSorted((a, b) => `${a.name} ${a.maker}`.localeCompare(`${b.name} ${b.maker}`));
}

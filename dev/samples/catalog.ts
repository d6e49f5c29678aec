import { database } from '../localSupabase';
import { sampleMedicine } from './medicines';

/** Lists sample medicines for a supplier. `seed` varies its prices, minimums and gaps in stock. */
export async function fillCatalog(supplierId: string, indexes: number[], seed: number) {
  const sql = database();
  const items = indexes.map((index) => {
    const { unit, perBox, unitCost, boxBarcode, ...medicine } = sampleMedicine(index);
    const variation = (index * 7 + seed * 5) % 17;
    return {
      ...medicine,
      code: `H${String(index + 1).padStart(5, '0')}`,
      barcode: boxBarcode,
      packing: `Hộp ${perBox} ${unit}`,
      pack_size: perBox,
      base_unit: unit,
      price: Math.round((perBox * unitCost * (100 + variation)) / 10_000) * 100,
      in_stock: variation !== 16,
      min_order_qty: variation % 6 === 0 ? 5 : 1,
    };
  });
  const columns = sql(Object.keys(items[0] ?? {}));
  await sql`
    insert into catalog_items (supplier_id, name, ingredient, strength, maker, reg_no, rx, code, barcode, packing,
                               pack_size, base_unit, price, in_stock, min_order_qty)
    select ${supplierId}, ${columns} from jsonb_populate_recordset(null::catalog_items, ${sql.json(items)})`;
}

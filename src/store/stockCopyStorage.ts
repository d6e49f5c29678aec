import { z } from 'zod';

import { readFolder, removeFolder, writeStored } from '@/lib/storage';
import { type Product, productList, stockCursor, type StockCursor } from '@contracts/stockCopy';

const FOLDER = 'stock';

/** Android holds about 2 MB an entry, so products are kept in 256 chunks by the end of their id. */
const chunkOf = (productId: string) => productId.slice(-2);

const storedCopy = z.object({ cursor: stockCursor, products: productList });

export async function loadStockCopy(pharmacyId: string) {
  const { cursor, ...chunks } = await readFolder(`${FOLDER}/${pharmacyId}`);
  const stored = storedCopy.safeParse({ cursor, products: Object.values(chunks).flat() }).data;
  return (
    stored && { cursor: stored.cursor, products: new Map(stored.products.map((each) => [each.id, each])) }
  );
}

export async function saveProducts(
  pharmacyId: string,
  products: ReadonlyMap<string, Product>,
  changedIds: ReadonlySet<string>,
) {
  const chunks = new Map([...changedIds].map((id): [string, Product[]] => [chunkOf(id), []]));
  products.forEach((each) => chunks.get(chunkOf(each.id))?.push(each));
  await Promise.all(
    [...chunks].map(([name, content]) => writeStored(`${FOLDER}/${pharmacyId}/${name}`, content)),
  );
}

export const saveCursor = (pharmacyId: string, cursor: StockCursor) =>
  writeStored(`${FOLDER}/${pharmacyId}/cursor`, cursor);

export const eraseStockCopy = () => removeFolder(FOLDER);

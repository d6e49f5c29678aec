import { randomUUID } from 'node:crypto';

import { createProduct, updateProduct } from '@contracts/products';

import type { Demo } from '../businesses';

/** The shelves already have low, expiring and expired stock. These add a missing price and an archive. */
export default async function addProducts({ owner }: Demo) {
  await owner.send(createProduct, {
    id: randomUUID(),
    name: 'Nhiệt kế điện tử',
    unit: 'cái',
    is_medicine: false,
  });
  const { id } = await owner.send(createProduct, {
    id: randomUUID(),
    name: 'Cao dán thảo dược (mẫu cũ)',
    unit: 'miếng',
    sell_price: 6_000,
  });
  await owner.send(updateProduct, { id, archived: true });
}

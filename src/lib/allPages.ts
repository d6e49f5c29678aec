import type { Cursor } from '@contracts/contract';

/** Every row of a `pagedRpc`, for a file or a comparison that needs them all. */
export async function allPages<Row>(
  page: (after: Cursor | null) => Promise<{ rows: Row[]; next: Cursor | null }>,
  after: Cursor | null = null,
): Promise<Row[]> {
  const { rows, next } = await page(after);
  return next ? rows.concat(await allPages(page, next)) : rows;
}

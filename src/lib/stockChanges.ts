import type { InputOf, OutputOf } from '@contracts/contract';
import type { stockChanges, StockCursor } from '@contracts/stockCopy';

type PageRequest = InputOf<typeof stockChanges>;
export type StockPage = OutputOf<typeof stockChanges>;

const SHARD_COUNT = 4;

function pickEarlierCursor(a: StockCursor, b: StockCursor): StockCursor {
  if (!a || !b) return null;
  if (a.version !== b.version) return a.version < b.version ? a : b;
  return a.product_id < b.product_id ? a : b;
}

/**
 * Pages through `stock_changes` from `initialCursor`, and resumes after a failure. Without a cursor it reads
 * `SHARD_COUNT` shards in parallel, then continues from the earliest of their cursors.
 */
export function createStockReader(
  fetchPage: (request: PageRequest) => Promise<StockPage>,
  initialCursor: StockCursor,
) {
  let requests: PageRequest[] = initialCursor
    ? [{ after: initialCursor }]
    : Array.from({ length: SHARD_COUNT }, (_, index) => ({
        after: null,
        shard: { index, count: SHARD_COUNT },
      }));

  const getCursor = () => requests.map(({ after }) => after).reduce(pickEarlierCursor);

  async function readPages(request: PageRequest, onPage: (page: StockPage) => void) {
    let page: StockPage;
    do {
      page = await fetchPage({ ...request });
      onPage(page);
      request.after = page.cursor;
    } while (page.more);
  }

  /** Calls must not overlap. */
  async function readChanges(onPage: (page: StockPage) => void) {
    const reads = requests.map((request) => readPages(request, onPage));
    // Waits for every shard before rejecting, so that a retry never overlaps a read of the same shard.
    await Promise.allSettled(reads);
    await Promise.all(reads);
    requests = [{ after: getCursor() }];
  }

  return { readChanges, getCursor };
}

import type { Pack, Product } from '@contracts/stockCopy';
import { barcodeKey } from '@rules/barcode';
import { fold, matcherFor } from '@rules/text';

interface SearchEntry {
  name: string;
  text: string;
  packByBarcode: Map<string, Pack | null>;
}

// Folding is the costly part, and a product object lasts until the product changes.
const entries = new WeakMap<Product, SearchEntry>();
// The last product seen with each barcode. It may have changed or been removed since.
const lastProductIdByBarcode = new Map<string, string>();

function entryOf(product: Product): SearchEntry {
  let entry = entries.get(product);
  if (!entry) {
    const { name, ingredient, strength, reg_no, barcode, packs, lots } = product;
    const packByBarcode = new Map<string, Pack | null>(barcode ? [[barcodeKey(barcode), null]] : []);
    packs.forEach((pack) => pack.barcode && packByBarcode.set(barcodeKey(pack.barcode), pack));
    packByBarcode.forEach((_, key) => lastProductIdByBarcode.set(key, product.id));
    const words = [
      name,
      ingredient,
      strength,
      reg_no,
      ...packByBarcode.keys(),
      ...lots.map((lot) => lot.lot_no),
    ];
    entry = { name: fold(name), text: fold(words.join(' ')), packByBarcode };
    entries.set(product, entry);
  }
  return entry;
}

function sortByName(products: Iterable<Product>): Product[] {
  return Array.from(products, (product) => ({ product, name: entryOf(product).name }))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ product }) => product);
}

let lastListing: { productsById?: ReadonlyMap<string, Product>; list: readonly Product[] } = { list: [] };

/** Sorts only when a product was added or renamed since the last call, because every sale changes the map. */
export function listByName(productsById: ReadonlyMap<string, Product>): readonly Product[] {
  if (productsById === lastListing.productsById) return lastListing.list;
  const inLastOrder: Product[] = [];
  for (const { id, name } of lastListing.list) {
    const product = productsById.get(id);
    if (product?.name === name) inLastOrder.push(product);
  }
  const list = inLastOrder.length === productsById.size ? inLastOrder : sortByName(productsById.values());
  lastListing = { productsById, list };
  return list;
}

export function clearProductCaches() {
  lastListing = { list: [] };
  lastProductIdByBarcode.clear();
}

// A query that extends the last one can match only what that one matched.
const lastSearches = new WeakMap<readonly Product[], { foldedQuery: string; matches: Product[] }>();

function findMatches(products: readonly Product[], foldedQuery: string) {
  const last = lastSearches.get(products);
  const candidates = last && foldedQuery.startsWith(last.foldedQuery) ? last.matches : products;
  const isMatch = matcherFor(foldedQuery);
  const matches = candidates.filter((product) => isMatch(entryOf(product).text));
  lastSearches.set(products, { foldedQuery, matches });
  return matches;
}

/** By name, ingredient, registration number, barcode or lot number. Names that start with the query come first. */
export function searchProducts(products: readonly Product[], query: string): readonly Product[] {
  const foldedQuery = fold(query);
  if (!foldedQuery) return products;
  const leading: Product[] = [];
  const others: Product[] = [];
  for (const product of findMatches(products, foldedQuery)) {
    (entryOf(product).name.startsWith(foldedQuery) ? leading : others).push(product);
  }
  return leading.concat(others);
}

/** The product that has a barcode, with the pack when the code is a pack's. */
export interface BarcodeMatch {
  product: Product;
  pack: Pack | null;
}

export function findByBarcode(products: Iterable<Product>, code: string): BarcodeMatch | undefined {
  const key = barcodeKey(code);
  for (const product of products) {
    const pack = entryOf(product).packByBarcode.get(key);
    if (pack !== undefined) return { product, pack };
  }
  return undefined;
}

/** The same as `findByBarcode`, in constant time for a product that has been listed or searched. */
export function findProductByBarcode(productsById: ReadonlyMap<string, Product>, code: string) {
  const candidate = productsById.get(lastProductIdByBarcode.get(barcodeKey(code)) ?? '');
  return (candidate && findByBarcode([candidate], code)) ?? findByBarcode(productsById.values(), code);
}

const SHORTEST_LOT_QUERY = 3;

/** The lot that a search was for, if it was for one. */
export function findMatchedLot(product: Product, query: string) {
  const sought = fold(query);
  if (sought.length < SHORTEST_LOT_QUERY) return undefined;
  return product.lots.find(({ lot_no }) => lot_no && fold(lot_no).includes(sought));
}

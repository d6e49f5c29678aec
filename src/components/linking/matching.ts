import { findByBarcode } from '@/lib/productSearch';
import type { Product } from '@contracts/stockCopy';
import { fold } from '@rules/text';

interface ListedItem {
  name: string;
  strength: string;
  barcode: string | null;
  reg_no: string | null;
  old_reg_no?: string | null;
}

const MOST_PROPOSED = 4;
const SHORTEST_STEM = 4;

const registrationKey = (regNo: string) => regNo.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Makes a finder of the one product that has an item's barcode or, failing that, its registration number. */
export function sameProductFinder(products: readonly Product[]) {
  const registered = new Map<string, Product[]>();
  for (const product of products) {
    const key = registrationKey(product.reg_no ?? '');
    // Sheets fill the column with "không có" or "0" where there is no number.
    if (/\d{3}/.test(key)) registered.set(key, [...(registered.get(key) ?? []), product]);
  }
  return (item: ListedItem): Product | undefined => {
    const scanned = item.barcode ? findByBarcode(products, item.barcode) : undefined;
    const [only, ...others] = new Set(
      [item.reg_no, item.old_reg_no].flatMap((regNo) => registered.get(registrationKey(regNo ?? '')) ?? []),
    );
    return scanned?.product ?? (others.length ? undefined : only);
  };
}

/** Letters apart from figures, so that "500mg" and "500 mg" are alike. */
function termsOf({ name, strength }: Pick<Product, 'name' | 'strength'>) {
  const text = fold(`${name} ${strength}`);
  return { words: [...new Set(text.match(/[a-z]+/g))], figures: [...new Set(text.match(/[\d.]+/g))] };
}

const shortens = (stem: string, word: string) => stem.length >= SHORTEST_STEM && word.startsWith(stem);
const isAlike = (one: string, other: string) => one === other || shortens(one, other) || shortens(other, one);

/** Products whose names are like the item's, likeliest first. They are only ever proposed, never chosen. */
export function similarProducts(products: readonly Product[], item: ListedItem): Product[] {
  const wanted = termsOf(item);
  const scored = products.flatMap((product) => {
    const { words, figures } = termsOf(product);
    const shared = words.filter((word) => wanted.words.some((other) => isAlike(word, other)));
    // A medicine's name leads with what it is; sharing only "mg" or "viên" means nothing.
    if (!shared.some((word) => word === words[0] || isAlike(word, wanted.words[0] ?? ''))) return [];
    const matches = shared.length + figures.filter((figure) => wanted.figures.includes(figure)).length;
    const terms = words.length + figures.length + wanted.words.length + wanted.figures.length;
    return [{ product, score: matches / terms }];
  });
  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_PROPOSED)
    .map(({ product }) => product);
}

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

const MAX_SUGGESTIONS = 4;
const MIN_PREFIX_LENGTH = 4;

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

/** Splits a name into words and numbers, so that "500mg" and "500 mg" give the same tokens. */
function tokenizeName({ name, strength }: Pick<Product, 'name' | 'strength'>) {
  const text = fold(`${name} ${strength}`);
  return { words: [...new Set(text.match(/[a-z]+/g))], numbers: [...new Set(text.match(/[\d.]+/g))] };
}

// Every item of a delivery is compared with every product, so tokens are cached per product object.
const tokenCache = new WeakMap<Product, ReturnType<typeof tokenizeName>>();

function getProductTokens(product: Product) {
  const tokens = tokenCache.get(product) ?? tokenizeName(product);
  tokenCache.set(product, tokens);
  return tokens;
}

const isPrefix = (prefix: string, word: string) =>
  prefix.length >= MIN_PREFIX_LENGTH && word.startsWith(prefix);
const hasSimilarWord = (words: string[], word = '') =>
  words.some((other) => word === other || isPrefix(word, other) || isPrefix(other, word));

/** The products whose names resemble `item`'s, best match first. Callers propose them and never auto-select. */
export function findSimilarProducts(products: readonly Product[], item: ListedItem): Product[] {
  const itemTokens = tokenizeName(item);
  const scored = products.flatMap((product) => {
    const { words, numbers } = getProductTokens(product);
    // The first word identifies a medicine; a shared "mg" or "viên" alone is not a match.
    if (!hasSimilarWord(itemTokens.words, words[0]) && !hasSimilarWord(words, itemTokens.words[0])) return [];
    const sharedWords = words.filter((word) => hasSimilarWord(itemTokens.words, word));
    const sharedNumbers = numbers.filter((number) => itemTokens.numbers.includes(number));
    const tokenCount = words.length + numbers.length + itemTokens.words.length + itemTokens.numbers.length;
    return [{ product, score: (sharedWords.length + sharedNumbers.length) / tokenCount }];
  });
  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ product }) => product);
}

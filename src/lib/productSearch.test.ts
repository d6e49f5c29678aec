import fc from 'fast-check';

import { findProductByBarcode, listByName, searchProducts } from './productSearch';

const buildProduct = (id, fields) => ({ id, name: id, barcode: null, packs: [], lots: [], ...fields });
const mapById = (...products) => new Map(products.map((product) => [product.id, product]));

test('a search result does not depend on earlier searches', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'á', 'b', '1', '5', '.', ',', ' '), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(text, { minLength: 10 }), fc.array(text), (names, queries) => {
      const products = names.map((name, index) => buildProduct(String(index), { name }));
      const typedTexts = queries.flatMap((query) => [...query].map((_, index) => query.slice(0, index + 1)));
      for (const typed of typedTexts) {
        expect(searchProducts(products, typed)).toEqual(searchProducts([...products], typed));
      }
    }),
    { seed: 1 },
  );
});

test('the list holds the current products by name after any change', () => {
  const namesById = fc.dictionary(fc.constantFrom('1', '2', '3'), fc.constantFrom('a', 'b', 'c'));
  fc.assert(
    fc.property(namesById, fc.nat(), (names, sell_price) => {
      const products = Object.entries(names).map(([id, name]) =>
        buildProduct(id, { name: name + id, sell_price }),
      );
      expect(listByName(mapById(...products))).toEqual(products.sort((a, b) => a.name.localeCompare(b.name)));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('a barcode that moves to another product finds that product', () => {
  const code = '8935206000011';
  const before = mapById(buildProduct('first', { barcode: code }), buildProduct('second'));
  const after = mapById(buildProduct('first'), buildProduct('second', { barcode: code }));

  expect(findProductByBarcode(before, code).product.id).toBe('first');
  expect(findProductByBarcode(after, code).product.id).toBe('second');
});

test("a removed product's barcode finds nothing", () => {
  const code = '8935206000028';
  expect(findProductByBarcode(mapById(buildProduct('first', { barcode: code })), code)).toBeDefined();
  expect(findProductByBarcode(mapById(), code)).toBeUndefined();
});

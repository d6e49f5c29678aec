import {
  calculateSelectionTotal,
  mergeSelections,
  lessOrdered,
  oldTotalOf,
  repriced,
  totalOf,
  applySelections,
  withRestored,
} from './cart';

const offer = (id, changes = {}) => ({
  id,
  name: id,
  strength: '',
  maker: '',
  packing: '',
  unit: 'hộp',
  pack_size: null,
  base_unit: null,
  price: 100_000,
  in_stock: true,
  min_order_qty: 1,
  supplier_id: 'first',
  supplier_name: 'Dược Sông Mây',
  delivery_days: 2,
  percent: 5,
  tier_name: 'Vàng',
  ...changes,
});

const buildSelections = (quantities) =>
  Object.entries(quantities).map(([id, qty]) => ({ offer: offer(id), qty }));
const cartsOf = (quantities, carts = []) =>
  applySelections(carts, buildSelections(quantities), () => `order ${carts.length}`);
const contents = ({ lines }) => lines.map(({ id, qty }) => `${qty} ${id}`);
const onTerms = (cart, ...offers) =>
  repriced(cart, new Map(offers.map((today) => [today.id, today])), new Set(['a']));

test('setting quantities twice doubles nothing and keeps the order id', () => {
  const once = cartsOf({ a: 2, b: 3 });
  expect(cartsOf({ a: 2, b: 3 }, once)).toEqual(once);
});

test('each supplier has a cart of its own', () => {
  const other = { offer: offer('b', { supplier_id: 'second', percent: 2.3, price: 10_500 }), qty: 1 };
  const carts = applySelections(cartsOf({ a: 10 }), [other], () => 'another');
  expect(carts.map((cart) => totalOf([cart]))).toEqual([950_000, 10_258]);
});

test("a selection's total applies each supplier's discount to that supplier's lines", () => {
  const other = { offer: offer('c', { supplier_id: 'second', percent: 2.3, price: 10_500 }), qty: 1 };
  expect(calculateSelectionTotal([...buildSelections({ a: 4, b: 6 }), other])).toBe(950_000 + 10_258);
});

test('an item listed twice is selected once, with both quantities', () => {
  expect(mergeSelections([...buildSelections({ a: 2, b: 1 }), ...buildSelections({ a: 3 })])).toEqual(
    buildSelections({ a: 5, b: 1 }),
  );
});

test('the terms she chose on show through several changes, until they are true again', () => {
  const [cart] = cartsOf({ a: 10 });
  const dearer = onTerms(
    onTerms(cart, offer('a', { price: 105_000, percent: 0 })),
    offer('a', { price: 110_000 }),
  );
  expect([oldTotalOf(dearer), totalOf([dearer])]).toEqual([950_000, 1_045_000]);
  expect(oldTotalOf(onTerms(dearer, offer('a')))).toBeUndefined();
});

test('only an item that was asked about and is missing counts as withdrawn', () => {
  const [cart] = cartsOf({ a: 1, 'added since': 1 });
  const checked = onTerms(cart);
  expect(checked.lines.map(({ withdrawn }) => withdrawn)).toEqual([true, undefined]);
  expect(onTerms(checked, offer('a'))).toEqual(cart);
});

test('what she added after sending stays in the cart, under a new id', () => {
  const [cart] = cartsOf({ a: 12, b: 1, c: 4 });
  const lines = [
    { catalog_item_id: 'a', qty: 10 },
    { catalog_item_id: 'b', qty: 3 },
  ];
  const left = lessOrdered(cart, { lines }, 'next');
  expect([left.order_id, contents(left)]).toEqual(['next', ['2 a', '4 c']]);
});

test('undo puts a line back in its place and keeps later changes', () => {
  const before = cartsOf({ a: 1, b: 2, c: 3, d: 4 });
  const later = cartsOf({ b: 0, c: 9, d: 0, e: 5 }, before);
  expect(withRestored(later, before, new Set(['b'])).map(contents)).toEqual([['1 a', '2 b', '9 c', '5 e']]);
});

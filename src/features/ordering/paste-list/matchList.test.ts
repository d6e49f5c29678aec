import { matchList, packsFor } from './matchList';

const item = (name, strength = '', more = {}) => ({
  id: `${name} ${strength} ${more.maker ?? ''}`.trim(),
  name,
  strength,
  ingredient: '',
  maker: '',
  packing: 'Hộp 100 viên',
  unit: 'hộp',
  pack_size: 100,
  base_unit: 'viên',
  in_stock: true,
  min_order_qty: 1,
  bought: false,
  ...more,
});

const CATALOG = [
  item('Sủigan', '250mg'),
  item('Sủigan', '500mg'),
  item('Senadol', '500mg'),
  item('Senadol Extra', '500mg; 65mg'),
  item('Amoxicillin 500mg', '', { min_order_qty: 20 }),
  item('Augmin', 'Mỗi gói 1g chứa: 250mg'),
  item('Cefzol', '1g'),
  item('Vitamin B12'),
  item('Prednisolon', '5mg'),
  item('Lorasen', '10mg', { ingredient: 'Loratadin' }),
  item('Berberin', '10mg', { maker: 'Núi Xanh' }),
  item('Berberin', '10mg', { maker: 'Cù Lao', bought: true }),
];

const lookUp = async ({ lines }) => ({ candidates: lines.map(() => CATALOG) });
const match = async (text) => (await matchList(text, lookUp))[0];

test.each([
  ['2h suigan 500', 'Sủigan 500mg', 2],
  ['suigan: 500', 'Sủigan 500mg', 1],
  ['250 suigan', 'Sủigan 250mg', 1],
  ['suigan 250 viên', 'Sủigan 250mg', 1],
  ['senadol: 30', 'Senadol 500mg', 30],
  ['senadol 5 hộp', 'Senadol 500mg', 5],
  ['extra senadol 250 viên', 'Senadol Extra 500mg; 65mg', 3],
  ['Amox 500mg x10', 'Amoxicillin 500mg', 20],
  ['cefzol 1000mg x4', 'Cefzol 1g', 4],
  ['berberin nui xanh x3', 'Berberin 10mg Núi Xanh', 3],
])('%s is a match', async (text, id, qty) => {
  expect((await match(text)).chosen).toMatchObject({ offer: { id }, qty });
});

test.each([
  ['no strength where there are two', 'suigan 2 hộp', 'Sủigan 250mg'],
  ['another strength', 'amoxicillin 250 x2', 'Amoxicillin 500mg'],
  ['the same figure in another measure', 'prednisolon 5g x2', 'Prednisolon 5mg'],
  ['the weight of a sachet', 'augmin 1g x2', 'Augmin Mỗi gói 1g chứa: 250mg'],
  ['a typo', 'senadlo extra x2', 'Senadol Extra 500mg; 65mg'],
  ['a look-alike name', 'prednison 5mg x2', 'Prednisolon 5mg'],
  ['an ingredient', 'loratadin 10 x2', 'Lorasen 10mg'],
  ['a word that no item has', 'senadol night x2', 'Senadol 500mg'],
  ['two makers, the one she has bought first', 'berberin 10mg x2', 'Berberin 10mg Cù Lao'],
])('%s is offered and never chosen', async (_, text, first) => {
  const { chosen, options } = await match(text);
  expect([chosen, options[0].id]).toEqual([undefined, first]);
});

test('B1 is not B12', async () => {
  expect((await match('vitamin b1 x2')).chosen).toBeUndefined();
});

test('lines that name nothing are kept as not found, in order, across batches', async () => {
  const texts = Array.from({ length: 120 }, (_, place) => (place % 2 ? `cefzol x${place}` : '???'));
  const lines = await matchList(texts.join('\n'), lookUp);
  expect(lines.map(({ chosen, options }) => chosen?.qty ?? options)).toEqual(
    texts.map((_, place) => (place % 2 ? place : [])),
  );
});

test('a unit that cannot be converted is marked', () => {
  expect(packsFor({ qty: 5, unit: 'vỉ' }, CATALOG[0])).toEqual({ packs: 5, unsure: true });
});

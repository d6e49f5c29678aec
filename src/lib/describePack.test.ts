import { formatItemSubtitle, formatItemTitle } from './describePack';

const buildItem = (fields) => ({
  name: 'Sủigan',
  strength: '',
  maker: '',
  unit: 'hộp',
  packing: '',
  pack_size: null,
  base_unit: null,
  ...fields,
});

test.each([
  ['Sủigan', '500mg', 'Sủigan 500mg', 'Hộp'],
  ['Sủigan 500 mg', '500mg', 'Sủigan 500 mg', 'Hộp'],
  ['Vitamin B1', '250mg', 'Vitamin B1', '250mg · Hộp'],
  ['Sủigan', 'Paracetamol 500mg', 'Sủigan 500mg', 'Paracetamol 500mg · Hộp'],
  ['Sủigan', 'Mỗi 5ml chứa: 250mg', 'Sủigan', 'Mỗi 5ml chứa: 250mg · Hộp'],
  ['Sủigan', '500mg; 65mg', 'Sủigan', '500mg; 65mg · Hộp'],
])('%s with strength %s has the title %s', (name, strength, title, subtitle) => {
  const item = buildItem({ name, strength });
  expect([formatItemTitle(item), formatItemSubtitle(item)]).toEqual([title, subtitle]);
});

test.each([
  ['Công ty cổ phần dược Núi Xanh', 'Dược Núi Xanh'],
  ['Công ty TNHH MTV Cù Lao', 'Cù Lao'],
  ['Chi nhánh công ty CP Lá Me - Nhà máy số 2', 'Lá Me'],
  ['Lotus Pharma GmbH (Cơ sở xuất xưởng: Lotus SAS)', 'Lotus Pharma GmbH'],
])('the maker %s is shown as %s', (maker, expected) => {
  expect(formatItemSubtitle(buildItem({ maker }))).toBe(`${expected} · Hộp`);
});

import { isGtin } from '@rules/barcode';

type Generic = [
  ingredient: string,
  strength: string,
  unit: string,
  perBox: number,
  unitCost: number,
  rx?: 'rx',
];

const GENERICS: Generic[] = [
  ['Paracetamol', '500mg', 'viên', 100, 420],
  ['Oresol hương cam', '4,1g', 'gói', 40, 1400],
  ['Vitamin C', '500mg', 'viên', 100, 500],
  ['Amoxicillin', '500mg', 'viên', 100, 950, 'rx'],
  ['Loratadin', '10mg', 'viên', 30, 600],
  ['Omeprazol', '20mg', 'viên', 30, 900, 'rx'],
  ['Men vi sinh', '5ml', 'ống', 20, 5200],
  ['Cetirizin', '10mg', 'viên', 100, 310],
  ['Berberin', '50mg', 'lọ', 20, 6000],
  ['Natri clorid', '0,9%', 'lọ', 20, 2600],
  ['Ibuprofen', '400mg', 'viên', 30, 850],
  ['Kẽm gluconat', '70mg', 'viên', 100, 640],
  ['Acetylcystein', '200mg', 'gói', 30, 1500],
  ['Diosmectit', '3g', 'gói', 30, 2900],
  ['Povidon iod', '10%', 'chai', 10, 7500],
  ['Siro ho thảo dược', '100ml', 'chai', 1, 28500],
  ['Amlodipin', '5mg', 'viên', 30, 560, 'rx'],
  ['Metformin', '850mg', 'viên', 60, 780, 'rx'],
  ['Dầu gió đỏ', '6ml', 'chai', 12, 9000],
  ['Paracetamol', '250mg', 'gói', 24, 1650],
  ['Cefuroxim', '500mg', 'viên', 10, 5400, 'rx'],
  ['Loperamid', '2mg', 'viên', 100, 380],
  ['Calci carbonat', '1250mg', 'viên', 60, 1100],
  ['Magnesi B6', '470mg', 'viên', 50, 720],
  ['Glucosamin', '500mg', 'viên', 60, 1900],
  ['Ambroxol', '30mg', 'viên', 30, 480],
  ['Fexofenadin', '60mg', 'viên', 30, 1700],
  ['Losartan', '50mg', 'viên', 30, 1350, 'rx'],
  ['Clotrimazol', '1%', 'tuýp', 1, 11000],
  ['Simethicon', '80mg', 'viên', 30, 1050],
  ['Atorvastatin', '20mg', 'viên', 30, 2100, 'rx'],
  ['Vitamin E', '400IU', 'viên', 30, 1800],
  ['Xylometazolin', '0,05%', 'lọ', 1, 14000],
  ['Bisacodyl', '5mg', 'viên', 100, 330],
  ['Albendazol', '400mg', 'viên', 1, 6500],
  ['Diclofenac gel', '1%', 'tuýp', 1, 24000],
  ['Lactulose', '10g', 'gói', 20, 4300],
  ['Sắt fumarat', '200mg', 'viên', 100, 540],
  ['Cinnarizin', '25mg', 'viên', 50, 410],
  ['Azithromycin', '250mg', 'viên', 6, 4200, 'rx'],
  ['Nhôm phosphat', '20%', 'gói', 26, 3100],
];

const MAKERS = ['Núi Xanh', 'Cù Lao', 'Hoa Gạo', 'Sao Khuê', 'Đồng Sen', 'Mây Trắng', 'Bến Ngọc', 'Lá Me'];
const SYLLABLES = 'a be ca do e fa gi ha ki lo me na o pa ri sa te u vi xo ze bro cla dex flu'.split(' ');

const pick = <Item>(items: Item[], index: number) => items[Math.floor(index) % items.length] as Item;

function brandName(index: number) {
  const name =
    [1, 25, 625].map((step) => pick(SYLLABLES, (index * 7919) / step)).join('') +
    pick(['n', 'x', 'l'], index);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** A valid EAN-13 in the range kept for use inside a shop, so it is no real product's. */
export function sampleBarcode(index: number): string {
  const body = `20${String(index).padStart(10, '0')}`;
  return body + [...'0123456789'].find((digit) => isGtin(body + digit));
}

/** A made-up medicine, always the same for an index: first the generics by each maker, then brands. */
export function sampleMedicine(index: number) {
  const [ingredient, strength, unit, perBox, unitCost, rx] = pick(GENERICS, index);
  const round = Math.floor(index / GENERICS.length);
  const maker = pick(MAKERS, round + (index % GENERICS.length));
  const generic = round === 0 ? ingredient : `${ingredient} ${maker}`;
  return {
    name: `${round < MAKERS.length ? generic : brandName(index)} ${strength}`,
    ingredient,
    strength,
    maker: `Dược ${maker}`,
    reg_no: `8939${String(index).padStart(6, '0')}26`,
    rx: rx === 'rx',
    unit,
    perBox,
    unitCost,
    boxBarcode: sampleBarcode(index),
  };
}

export const firstIndexes = (count: number) => Array.from({ length: count }, (_, index) => index);

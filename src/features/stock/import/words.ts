import { t } from '@lingui/core/macro';

import type { ProblemWords } from '@/components/importing/words';
import { formatMoney, formatNumber } from '@/lib/format';
import type { Clash } from '@contracts/productImport';
import { MOST_PACKS } from '@contracts/products';

import type { Fault, ProductField, Remark } from './reading/fields';
import { MOST_LOT_VALUE } from './reading/readProducts';

export const fieldLabels = (): Record<ProductField, string> => ({
  name: t`Product name`,
  unit: t`Unit`,
  pack_size: t`Units in the pack`,
  sell_price: t`Sell price`,
  cost: t`Cost price`,
  stock: t`Quantity in stock`,
  lot_no: t`Lot number`,
  expiry: t`Expiry`,
  min_stock: t`Minimum stock`,
  barcode: t`Barcode`,
  ingredient: t`Active ingredient`,
  strength: t`Strength`,
  maker: t`Maker`,
  reg_no: t`Registration number`,
  rx: t`Prescription`,
  is_medicine: t`Is a medicine`,
  active: t`Still sold`,
  code: t`Product code`,
  base_code: t`Code of the base unit`,
  group: t`Product group`,
  days_left: t`Days of stock left`,
});

const withFigure = (sentence: (figure: string) => string) => (text: string) =>
  sentence(formatNumber(Number(text)));

export const FAULT_WORDS: ProblemWords<Fault> = {
  not_number: (text) => t`“${text}” is not a number.`,
  unclear_number: (text) =>
    t`In this file “${text}” could have thousands or decimals. Write it as 1500 or 1.5.`,
  month_first: (text) => t`This file puts the month first, as in “${text}”. Write its dates as 31/03/2028.`,
  code_repeated: (row) => t`Row ${row} has it too, for a different product.`,
  no_base: () => t`This row is a pack, but the file has no row for the product's smallest unit.`,
  pack_repeated: () => t`This pack is in the file twice.`,
  too_many_packs: () => t`A product can have at most ${MOST_PACKS} packs.`,
  value_too_high: () => {
    const most = formatMoney(MOST_LOT_VALUE);
    return t`An imported lot can be worth at most ${most}.`;
  },
  with_row: (row) => t`It waits for row ${row}, which is the same product.`,
};

export const REMARK_WORDS: ProblemWords<Remark> = {
  negative_stock: withFigure((qty) => t`${qty} is below zero, so it counts as none.`),
  stock_not_whole: withFigure((qty) => t`${qty} isn't in whole units, so it is rounded down.`),
  lots_differ: withFigure(
    (qty) => t`The lots don't add up to ${qty}. They are kept, and any stock beyond them has no lot.`,
  ),
  lot_repeated: withFigure((qty) => t`An earlier row has the same lot, and these ${qty} are added to it.`),
  pack_stock: withFigure(
    (qty) => t`These ${qty} packs are not added: stock is read from the smallest unit's rows.`,
  ),
  price_rounded: withFigure((price) => t`${price} is rounded to whole đồng.`),
  other_price: (row) => t`This is read as the product of row ${row}, at that row's price.`,
  barcode_repeated: (row) => t`Row ${row} has it too, so this row goes in without it.`,
  no_unit: (unit) => t`There is none, so it will be “${unit}”.`,
  continues_row: (name) => t`It has no name, so it is read as another lot of ${name}.`,
};

export const CLASH_WORDS: ProblemWords<Clash['kind']> = {
  ambiguous: (name) => t`You have several products named ${name}. Add its maker or barcode to say which.`,
  code_taken: (name) => t`An earlier import used this row's code for ${name}. Change the code or the name.`,
  other_unit: (name) =>
    t`You keep ${name} in another unit, so this row's price, packs and stock are not used.`,
  barcode_taken: (name) => t`Its barcode already belongs to ${name}, and stays there.`,
  stock_kept: (name) => t`The stock of ${name} stays as Senkho has it. A stock check can correct it.`,
};

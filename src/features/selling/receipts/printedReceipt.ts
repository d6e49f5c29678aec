import { t } from '@lingui/core/macro';

import { fullAddress } from '@/components/orders/orderWords';
import { dotted, formatMoney } from '@/lib/format';
import { html } from '@/lib/html';
import type { Printable } from '@/lib/printing';
import type { Pharmacy } from '@contracts/account';
import type { Sale } from '@contracts/sales';
import { sum } from '@rules/money';

import {
  cashFacts,
  describeDiscount,
  describeQty,
  describeSoldLot,
  lineAmount,
  listDiscountFacts,
  saleFacts,
} from './saleWords';

interface PrintedRow {
  text: string;
  value?: string;
  look?: string;
}

const MARGIN_MM = 4;
const ROW_MM = 4.6;
const LETTER_MM = 1.9;

const factRows = (facts: [string, string][]) => facts.map(([text, value]) => ({ text, value }));

function buildReceiptRows(sale: Sale, pharmacy: Pharmacy, received: number | null): PrintedRow[] {
  const licence = pharmacy.license_no;
  const rule = { text: '', look: 'rule' };
  return [
    { text: pharmacy.name, look: 'centred bold' },
    { text: fullAddress(pharmacy), look: 'centred' },
    { text: dotted(pharmacy.phone, t`Licence ${licence}`), look: 'centred' },
    rule,
    { text: dotted(t`Retail receipt`, sale.status === 'voided' && t`Voided`), look: 'centred bold' },
    { text: sale.number, look: 'centred' },
    ...factRows(saleFacts(sale)),
    rule,
    ...sale.lines.flatMap((line) => [
      { text: line.name, look: 'bold' },
      ...line.lots.map((lot) => ({ text: describeSoldLot(line, lot) })),
      {
        text: dotted(describeQty(line), line.discount > 0 && describeDiscount(line.discount)),
        value: formatMoney(lineAmount(line)),
      },
    ]),
    rule,
    ...listDiscountFacts(sale).map(({ label, value }) => ({ text: label, value })),
    { text: t`Total`, value: formatMoney(sale.total), look: 'bold' },
    ...factRows(cashFacts(sale.total, received)),
    rule,
    { text: t`Thank you. Get well soon!`, look: 'centred' },
  ];
}

export function printedReceipt(
  sale: Sale,
  pharmacy: Pharmacy,
  width: number,
  received: number | null,
): Printable {
  const rows = buildReceiptRows(sale, pharmacy, received);
  // A roll has no length of its own, so the page is cut to what its rows need once they have wrapped.
  const lettersInRow = (width - 2 * MARGIN_MM) / LETTER_MM;
  const wrapped = sum(
    rows.map(({ text, value = '' }) => Math.ceil(`${text} ${value}`.length / lettersInRow)),
  );
  const height = Math.ceil(wrapped * ROW_MM + 2 * MARGIN_MM);

  const page = html`<!doctype html>
    <meta charset="utf-8" />
    <title>${sale.number}</title>
    <style>
      @page {
        size: ${width}mm ${height}mm;
        margin: 0;
      }
      body {
        width: ${width - 2 * MARGIN_MM}mm;
        margin: ${MARGIN_MM}mm auto;
        font: 3.1mm / ${ROW_MM}mm sans-serif;
        overflow-wrap: anywhere;
      }
      p {
        display: flex;
        flex-wrap: wrap;
        column-gap: 2mm;
        margin: 0;
      }
      .value {
        margin-left: auto;
        text-align: right;
      }
      .centred {
        justify-content: center;
        text-align: center;
      }
      .bold {
        font-weight: bold;
      }
      .rule {
        margin: 2mm 0;
        border-top: 0.2mm dashed;
      }
    </style>
    ${rows.map(
      ({ text, value, look }) =>
        html`<p class="${look}">
          <span>${text}</span>${value && html`<span class="value">${value}</span>`}
        </p>`,
    )}`;
  return { name: sale.number, page, paperMm: { width, height } };
}

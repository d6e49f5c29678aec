import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { formatItemSubtitle, formatItemTitle } from '@/lib/describePack';
import { dotted, formatInstant, formatMoney, formatNumber } from '@/lib/format';
import { html } from '@/lib/html';
import type { Printable } from '@/lib/printing';
import type { FullOrder, OrderedLine } from '@contracts/orders';

import { A4, printedStyle } from './printedStyle';
import { billedQty } from '../orderLines';
import { describeDiscount, describeParties, describeStatus, describeStep } from '../orderWords';

function party(order: FullOrder, side: 'pharmacy' | 'supplier', title: string) {
  const { name, phone } = order[side];
  return html`<section>
    <h2>${title}</h2>
    <p><strong>${name}</strong></p>
    ${[...describeParties(order)[side], phone].map((fact) => html`<p>${fact}</p>`)}
  </section>`;
}

/** A quantity gets its column once some line has it. */
function quantityColumns(lines: OrderedLine[]) {
  const columns: { title: string; of: (line: OrderedLine) => number | null }[] = [
    { title: t`Qty ordered`, of: (line) => line.qty },
    { title: t`Qty confirmed`, of: (line) => line.confirmed_qty },
    { title: t`Qty received`, of: (line) => line.received_qty },
    { title: t`Qty free`, of: (line) => line.free_qty || null },
  ];
  return columns.filter(({ of }) => lines.some((line) => of(line) !== null));
}

function lineTable(lines: OrderedLine[]) {
  const quantities = quantityColumns(lines);
  const renderRow = (line: OrderedLine, index: number) =>
    html`<tr>
      <td>${index + 1}</td>
      <td class="item">
        <strong>${formatItemTitle(line)}</strong><small>${dotted(formatItemSubtitle(line), line.code)}</small>
      </td>
      <td>${line.unit}</td>
      ${quantities.map(({ of }) => html`<td>${formatNumber(of(line) ?? 0)}</td>`)}
      <td>${formatMoney(line.price)}</td>
      <td>${formatMoney(billedQty(line) * line.price)}</td>
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th>#</th>
        <th class="item">${t`Item name`}</th>
        ${[t`Unit`, ...quantities.map(({ title }) => title), t`Unit price`, t`Line total`].map(
          (title) => html`<th>${title}</th>`,
        )}
      </tr>
    </thead>
    ${lines.map(renderRow)}
  </table>`;
}

function sums(order: FullOrder) {
  const { subtotal, percent, discount, total, ordered_total, received_at } = order;
  const sum = (label: string, dong: number) => html`<p><span>${label}</span>${formatMoney(dong)}</p>`;
  return html`<div class="sums">
    ${sum(t`Subtotal`, subtotal)} ${percent > 0 && sum(describeDiscount(order), -discount)}
    <div class="total">${sum(t`Total`, total)}</div>
    <small>
      ${ordered_total !== total && sum(t`Total as ordered`, ordered_total)} ${t`Prices include VAT.`}
      ${received_at && t`Amounts are for the confirmed quantities.`}
    </small>
  </div>`;
}

function history({ trail }: FullOrder) {
  return trail.map((step) => {
    const { what, who, why } = describeStep(step);
    return html`<p>${dotted(formatInstant(step.at), what, who, why)}</p>`;
  });
}

/** The order as both sides print it. */
export function printedOrder(order: FullOrder): Printable {
  const { number, note } = order;
  const page = html`<!doctype html>
    <html lang="${i18n.locale}">
      <meta charset="utf-8" />
      <title>${number}</title>
      ${printedStyle}
      <header>
        <h1>${t`Purchase order ${number}`}</h1>
        <p>${dotted(formatInstant(order.created_at), describeStatus(order.status))}</p>
      </header>
      <div class="pair">${party(order, 'pharmacy', t`Buyer`)}${party(order, 'supplier', t`Supplier`)}</div>
      ${note && html`<p>${t`Note: ${note}`}</p>`} ${lineTable(order.lines)} ${sums(order)}
      <h2>${t`History`}</h2>
      ${history(order)}
      <div class="pair signatures">
        ${[t`Buyer`, t`Supplier`].map(
          (signer) => html`<p><strong>${signer}</strong><small>${t`Signature and full name`}</small></p>`,
        )}
      </div>
    </html>`;
  return { name: number, page, paperMm: A4 };
}

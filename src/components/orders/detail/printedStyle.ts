import { html } from '@/lib/html';
import { color } from '@/theme/tokens';

export const A4 = { width: 210, height: 297, margin: 14 };

export const printedStyle = html`<style>
  @page {
    size: ${A4.width}mm ${A4.height}mm;
    margin: ${A4.margin}mm;
  }
  body {
    margin: 0;
    font: 9.5pt / 1.45 sans-serif;
    color: ${color.ink};
  }
  header {
    padding-bottom: 3mm;
    border-bottom: 0.6mm solid ${color.accent};
  }
  h1,
  p {
    margin: 0;
    overflow-wrap: anywhere;
  }
  h2,
  th,
  small {
    font-size: 8pt;
    color: ${color.muted};
  }
  h2 {
    margin: 0 0 1mm;
    text-transform: uppercase;
    break-after: avoid;
  }
  small {
    display: block;
  }
  table {
    width: 100%;
    margin: 3mm 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.6mm;
    border-bottom: 0.2mm solid ${color.key};
    text-align: right;
    vertical-align: top;
  }
  tr,
  .pair,
  .sums {
    break-inside: avoid;
  }
  .item {
    width: 40%;
    text-align: left;
    overflow-wrap: anywhere;
  }
  .pair {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 10mm;
    margin: 5mm 0;
  }
  .sums {
    width: 85mm;
    margin: 0 1.6mm 5mm auto;
  }
  .sums p {
    display: flex;
    justify-content: space-between;
    gap: 4mm;
    overflow-wrap: normal;
  }
  .total {
    font-size: 12pt;
    font-weight: bold;
  }
  .signatures {
    height: 30mm;
    padding-top: 4mm;
    text-align: center;
  }
</style>`;

import {
  readBarcodeCell,
  readDayCell,
  readLabelCell,
  readMoneyCell,
  readPrescriptionCell,
  readQuantityCell,
  readRegistrationCell,
} from './cells';

test.each([
  ['1.250.000 đ', { value: 1_250_000 }],
  [28_500, { value: 28_500 }],
  ['12,5', { problem: 'not_money' }],
  ['Liên hệ', { problem: 'not_money' }],
  [1.234, { problem: 'not_money' }],
  [-5, { problem: 'not_money' }],
  ['2 tỷ', { problem: 'price_too_high' }],
])('readMoneyCell(%p) returns %j', (cell, expected) => {
  expect(readMoneyCell(cell)).toEqual(expected);
});

test.each([
  ['1,000', { value: 1_000 }],
  ['5.0', { value: 5 }],
  [1_000_001, { problem: 'quantity_too_high' }],
])('readQuantityCell(%p) returns %j', (cell, expected) => {
  expect(readQuantityCell(cell)).toEqual(expected);
});

test.each([
  ['CÓ', { value: true }],
  ['✓', { value: true }],
  ['Thuốc không kê đơn', { value: false }],
  [0, { value: false }],
  [-1, { problem: 'not_yes_no' }],
])('readPrescriptionCell(%p) returns %j', (cell, expected) => {
  expect(readPrescriptionCell(cell)).toEqual(expected);
});

test.each([
  ['0036000291452', { value: '0036000291452' }],
  [36000291452, { value: '036000291452' }],
  ["'4006381333931", { value: '4006381333931' }],
  ['4,006,381,333,931.00', { value: '4006381333931' }],
  ['12.345', { value: '12.345' }],
  ['4,00638E+12', { problem: 'became_number' }],
])('readBarcodeCell(%p) returns %j', (cell, expected) => {
  expect(readBarcodeCell(cell)).toEqual(expected);
});

test.each([
  ['893.900.000.100', '893900000100'],
  ['893900000126.0', '893900000126'],
  ['VD-00001-18', 'VD-00001-18'],
])('readRegistrationCell(%p) returns %p', (cell, value) => {
  expect(readRegistrationCell(cell)).toEqual({ value });
});

test.each([
  ['a formula error', '#N/A', 'formula_error'],
  ['201 characters', 'a'.repeat(201), 'name_too_long'],
])('readLabelCell rejects %s', (_, cell, problem) => {
  expect(readLabelCell(cell)).toEqual({ problem });
});

test.each([
  ['31/03/2028 00:00:00', { value: '2028-03-31' }],
  ['31/03/2028 12:00:00 SA', { value: '2028-03-31' }],
  ['31/02/2028', { problem: 'not_day' }],
  [46_843, { problem: 'not_day' }],
])('readDayCell(%p) returns %j', (cell, expected) => {
  expect(readDayCell(cell)).toEqual(expected);
});

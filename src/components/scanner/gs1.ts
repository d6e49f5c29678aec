import moment from 'moment';

import { DAY_FORMAT } from '@/lib/clock';
import { isGtin } from '@rules/barcode';

/** A GS1 message's values by application identifier: 01 is the GTIN, 10 the lot, 17 the expiry. */
type Gs1Values = Partial<Record<string, string>>;
type Element = [identifier: string, value: string];

const SEPARATOR = '\u001d';
const CHARACTERS = /^[!"%-?A-Z_a-z]+$/;
const DATED = /^1[1-35-7]$/;
const KEYED = /^0[1-3]$/;

/** An identifier and its value. A value without a fixed length runs to the next separator. */
const ELEMENT_SHAPES = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-35-7]|3[1-6]\d\d)(\d{6})/,
  /^(20)(\d\d)/,
  /^(41\d)(\d{13})/,
  /^(10|21|22)(.{1,20})$/,
  /^(30|37)(\d{1,8})$/,
  /^(9\d|(?:2[3-5]|4[02]|71)\d|(?:39|43|7[02]|8[0-2])\d\d)(.{1,90})$/,
];

const BRACKETED_IDENTIFIER = /\((\d{2,4})\)/;
const LINK =
  /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})((?:\/22\/[^/?#]+)?(?:\/10\/[^/?#]+)?(?:\/21\/[^/?#]+)?)\/?(?:\?([^#]*))?(?:#.*)?$/i;

/** `YYMMDD` as a day of this century. Day 00 means the month's last. */
export function readGs1Date(digits: string): string | undefined {
  const date = digits.endsWith('00')
    ? moment.utc(`20${digits}`, 'YYYYMM[00]', true).endOf('month')
    : moment.utc(`20${digits}`, 'YYYYMMDD', true);
  return date.isValid() ? date.format(DAY_FORMAT) : undefined;
}

function firstElement(text: string): Element | undefined {
  const [, identifier, value] = ELEMENT_SHAPES.map((shape) => shape.exec(text)).find(Boolean) ?? [];
  return identifier && value ? [identifier, value] : undefined;
}

function isSound([identifier, value]: Element): boolean {
  if (firstElement(identifier + value)?.[1] !== value || !CHARACTERS.test(value)) return false;
  if (DATED.test(identifier)) return readGs1Date(value) !== undefined;
  return !KEYED.test(identifier) || isGtin(value);
}

const inPairs = (parts: string[]) =>
  parts.flatMap((part, place): Element[] => (place % 2 ? [] : [[part, parts[place + 1] ?? '']]));

function scannedElements(text: string): Element[] {
  const elements: Element[] = [];
  for (let rest of text.split(SEPARATOR)) {
    while (rest) {
      const element = firstElement(rest);
      if (!element) return [];
      elements.push(element);
      rest = rest.slice(element.join('').length);
    }
  }
  return elements;
}

// GS1 values are ASCII, and unlike decodeURIComponent this never throws.
const unescaped = (text: string) =>
  text.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function linkedElements(text: string): Element[] {
  const [, gtin, path = '', query = ''] = LINK.exec(text) ?? [];
  if (!gtin) return [];
  const attributes = query.split('&').flatMap((pair) => /^(\d+)=(.*)$/.exec(pair)?.slice(1) ?? []);
  return inPairs(['01', gtin.padStart(14, '0'), ...path.split('/').slice(1), ...attributes].map(unescaped));
}

function elementsOf(text: string): Element[] {
  if (/^\d/.test(text)) return scannedElements(text);
  const [before, ...parts] = text.split(BRACKETED_IDENTIFIER);
  return before ? linkedElements(text) : inPairs(parts);
}

/** Reads an element string, as scanned or in brackets, or a Digital Link. One unsound part voids it all. */
export function parseGs1(text: string): Gs1Values | undefined {
  const elements = elementsOf(text);
  const values = Object.fromEntries(elements);
  const agrees = ([identifier, value]: Element) => values[identifier] === value;
  return elements.length && elements.every(isSound) && elements.every(agrees) ? values : undefined;
}

import { printedUpcE } from './upcE';

test.each([
  ['0042100005264', '04252614'],
  ['0012300000451', '01234531'],
  ['012340000053', '01234543'],
  ['0012345000065', '01234565'],
  ['04252614', '04252614'],
])('%s is printed as %s', (code, printed) => expect(printedUpcE(code)).toBe(printed));

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeCsvText, formatCsv } from '../../src/domain/csv';

it.each([
  ['en', '\ufeffÉté,12.5,-3,\r\n'],
  ['fr', '\ufeffÉté;12,5;-3;\r\n'],
])("writes the delimiter and decimal mark of Excel's %s locale", (language, expectedText) => {
  expect(formatCsv([['Été', 12.5, -3, null]], language)).toBe(expectedText);
});

it.each(['=1+1', '+1', '-1', '@A1', ' =A1'])('keeps %j from being evaluated as a formula', (text) => {
  expect(escapeCsvText(text)).toBe(`'${text}`);
});

it.each([
  ['en', ','],
  ['fr', ';'],
])('writes any text as one %s cell that a CSV parser reads back', (language, delimiter) => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('"', ',', ';', '\r', '\n', '\t', '=', 'é', ' ') });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const rows = [[`a${text}`, 'b']];
      expect(parse(formatCsv(rows, language), { bom: true, delimiter })).toEqual(rows);
    }),
  );
});

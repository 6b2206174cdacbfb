import { expect, it } from 'vitest';
import { createTranslator } from '../../src/app/text/i18n';
import * as namespaces from '../../src/app/text/namespaces';

function listPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]));
}

it.each(Object.entries(namespaces))(
  'gives %s the same keys and placeholders in both languages',
  (_name, { en, fr }) => {
    expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
  },
);

it("leaves interpolation syntax in a user's text as it is", () => {
  expect(createTranslator('en')('visits.visitHive', { name: '$t(common.save) {{name}} <b>' })).toBe(
    'Visit $t(common.save) {{name}} <b>',
  );
});

it('gives a whole million its French plural', () => {
  expect(createTranslator('fr')('tasks.count', { count: 1_000_000 })).toMatch(/^1\s?000\s?000\stâches$/);
});

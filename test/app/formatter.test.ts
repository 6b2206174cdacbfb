import { expect, it } from 'vitest';
import { createFormatter } from '../../src/app/ui/formatter';

it.each([
  ['fr-FR', '2024-05-01', '1er mai 2024'],
  ['fr-FR', '2021-05-21', '21 mai 2021'],
  ['fr-FR', '2024-05-11', '11 mai 2024'],
  ['en-GB', '2024-05-01', '1 May 2024'],
])('in %s, formatDay writes %s as %s', (locale, day, expected) => {
  expect(createFormatter({ locale }).formatDay(day)).toBe(expected);
});

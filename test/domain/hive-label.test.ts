import { expect, it } from 'vitest';
import { parseHiveUrl } from '../../src/domain/hives/hive-label';

const HIVE_ID = 'aB3dE6gH9jK2mN5p';

it.each([
  `https://bees.example.org/hives/${HIVE_ID}`,
  `http://127.0.0.1:3000/hives/${HIVE_ID}/`,
  `https://bees.example.org/hives/${HIVE_ID}?tab=charts\n`,
  `hivelog://hives/${HIVE_ID}`,
])('reads the hive id in %j', (text) => {
  expect(parseHiveUrl(text)).toBe(HIVE_ID);
});

it.each([
  '',
  HIVE_ID,
  'WIFI:S:Honey house;;',
  'https://bees.example.org/hives/edit',
  `https://bees.example.org/apiaries/${HIVE_ID}`,
  `https://bees.example.org/hives/${HIVE_ID}0`,
  `https://bees.example.org?next=/hives/${HIVE_ID}`,
])('finds no hive id in %j', (text) => {
  expect(parseHiveUrl(text)).toBeNull();
});

import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { findFutureDateIssues } from '../../src/domain/records/future-dates';
import { findRecordIssues } from '../../src/domain/records/validation';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';

const NOON = new Date(2026, 5, 15, 12).getTime();
const TOMORROW = '2026-06-16';

beforeEach(() => void vi.setSystemTime(NOON));
afterEach(() => void vi.useRealTimers());

it.each([
  ['visits', 'at', NOON + DAY_MS],
  ['harvests', 'date', TOMORROW],
  ['colony_events', 'date', TOMORROW],
  ['feedings', 'date', TOMORROW],
  ['varroa_counts', 'date', TOMORROW],
  ['hives', 'startedOn', TOMORROW],
  ['hives', 'endedOn', TOMORROW],
  ['treatments', 'startOn', TOMORROW],
  ['treatments', 'endOn', TOMORROW],
  ['treatment_purchases', 'purchasedOn', TOMORROW],
  ['treatment_purchases', 'disposedOn', TOMORROW],
  ['lots', 'extractedOn', TOMORROW],
  ['jar_runs', 'date', TOMORROW],
  ['deliveries', 'date', TOMORROW],
])('reports tomorrow in %s.%s', (table, field, value) => {
  expect(findFutureDateIssues(table, { [field]: value })).toEqual([{ field, code: 'futureDate' }]);
});

it('gives a future move its own code', () => {
  expect(findFutureDateIssues('moves', { at: NOON + DAY_MS })).toEqual([{ field: 'at', code: 'futureMove' }]);
});

it.each([
  ['today', 'harvests', { date: '2026-06-15' }],
  ['a later hour of today', 'visits', { at: NOON + 11 * HOUR_MS }],
  ['a blank date', 'hives', { endedOn: null }],
  ['a planned date', 'treatments', { plannedEndOn: TOMORROW }],
])('accepts %s', (_description, table, values) => {
  expect(findFutureDateIssues(table, values)).toEqual([]);
});

it('accepts the future date that the record already holds', () => {
  expect(findFutureDateIssues('feedings', { date: TOMORROW, amount: 2 }, { date: TOMORROW, amount: 1 })).toEqual([]);
});

it('reports a change from one future date to another', () => {
  expect(findFutureDateIssues('feedings', { date: '2062-06-15' }, { date: TOMORROW })).toHaveLength(1);
});

it('leaves a future date valid for the store and the server', () => {
  expect(findRecordIssues('visits', { hiveId: 'h'.repeat(16), at: NOON + 365 * DAY_MS })).toEqual([]);
});

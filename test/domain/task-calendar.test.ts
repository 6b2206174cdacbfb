import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { createValues } from '../../src/domain/records/row';
import { buildDue } from '../../src/domain/tasks/schedule';
import { formatTaskCalendar } from '../../src/domain/tasks/task-calendar';

const noteArbitrary = fc.string({
  unit: fc.constantFrom(...'an é€🐝,;:"\\\n\t'),
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

function formatCalendar(...taskFields) {
  const defaults = { ...createValues('tasks'), title: 'Feed', updatedAt: 0, ...buildDue('2025-03-20') };
  const tasks = taskFields.map((fields, index) => ({ ...defaults, id: `task${index}`, ...fields }));
  return formatTaskCalendar(tasks, {
    now: 0,
    describeLocation: (group) => group.map((task) => task.hiveId).join(', '),
  });
}

function parseEvents(...taskFields) {
  const calendar = ICAL.Component.fromString(formatCalendar(...taskFields));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

it('gives an independent parser the same notes back', () => {
  fc.assert(fc.property(noteArbitrary, (notes) => void expect(parseEvents({ notes })[0].description).toBe(notes)));
});

it('folds lines at 75 octets without splitting a character', () => {
  fc.assert(
    fc.property(noteArbitrary, (notes) => {
      for (const line of formatCalendar({ notes }).split('\r\n')) {
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
        expect(Buffer.from(line).toString()).toBe(line);
      }
    }),
  );
});

it('keeps a title that looks like iCalendar as text', () => {
  const events = parseEvents({ title: 'A\r\nEND:VEVENT\rBEGIN:VEVENT\u0007' });
  expect(events.map((event) => event.summary)).toEqual(['A\nEND:VEVENT\nBEGIN:VEVENT']);
});

it('makes a task without an hour last its whole day', () => {
  const [{ startDate, endDate }] = parseEvents(buildDue('2025-12-31'));
  expect([startDate, endDate].map(String)).toEqual(['2025-12-31', '2026-01-01']);
});

it('starts a task with an hour at its instant', () => {
  expect(String(parseEvents(buildDue('2025-07-01', '09:30'))[0].startDate)).toBe('2025-07-01T07:30:00Z');
});

it.each([
  [{ ...buildDue('2025-03-25', '09:30'), repeat: 'days', repeatDays: 7 }, '2025-04-01T09:30:00'],
  [{ ...buildDue('2025-09-01'), repeat: 'yearly' }, '2026-09-01'],
  [{ ...buildDue('2028-02-29'), repeat: 'yearly' }, '2029-02-28'],
])('repeats %j on %s', (fields, expected) => {
  const occurrences = parseEvents(fields)[0].iterator();
  occurrences.next();
  expect(String(occurrences.next())).toBe(expected);
});

it.each([
  [buildDue('2025-07-01'), '2025-07-01T08:00', 8 * 3600],
  [buildDue('2025-07-01'), '2025-06-30T18:00', -6 * 3600],
  [buildDue('2025-07-01', '09:30'), '2025-07-01T09:30', 0],
])('sets the alarm of %j at %s', (due, reminderTime, expectedSeconds) => {
  const [{ component }] = parseEvents({ ...due, remindAt: Date.parse(reminderTime) });
  expect(component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds()).toBe(expectedSeconds);
});

it('has no alarm without a reminder', () => {
  expect(formatCalendar({})).not.toContain('VALARM');
});

it('merges the tasks of a group that are due together', () => {
  const events = parseEvents(
    { groupId: 'g', hiveId: 'H1' },
    { groupId: 'g', hiveId: 'H2' },
    { groupId: 'g', hiveId: 'H3', ...buildDue('2025-04-01') },
  );
  expect(events.map((event) => event.location)).toEqual(['H1, H2', 'H3']);
});

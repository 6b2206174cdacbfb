import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addCalendarDays, getTimeOfDay } from '../../src/domain/calendar-day';
import { deriveSuccessorId, ID_PATTERN } from '../../src/domain/id';
import { createValues } from '../../src/domain/records/row';
import { findRecordIssues } from '../../src/domain/records/validation';
import { listAssigneeIds, listCommonAssigneeIds } from '../../src/domain/tasks/assignees';
import { isTaskOverdue } from '../../src/domain/tasks/overdue';
import { buildDue, findNextDueDay, getDueDay, postponeSchedule, setDueTime } from '../../src/domain/tasks/schedule';
import { buildCreateTaskEdit, buildTaskStatusEdits } from '../../src/domain/tasks/task-edits';
import { groupTasks } from '../../src/domain/tasks/task-groups';
import { DAY_MS } from '../../src/domain/time';

const TASK_ID = 'task000000000001';
const dayArbitrary = fc.integer({ min: 0, max: 1500 }).map((offset) => addCalendarDays('2026-01-01', offset));

function createTask(newTask, overrides = {}) {
  const { fields } = buildCreateTaskEdit(TASK_ID, { title: 'Feed', ...newTask });
  const baseFields = { createdAt: 1, deleted: false, ownerId: null, authorId: null, authorName: '' };
  return { ...createValues('tasks', fields), ...baseFields, id: TASK_ID, updatedAt: 1, ...overrides };
}

function buildSuccessor(task) {
  return buildTaskStatusEdits(task, 'done', { now: task.dueAt, hasSuccessor: false })[1]?.fields;
}

afterEach(() => vi.unstubAllEnvs());

describe('a task with no hour', () => {
  it.each([
    ['2027-03-28', '2027-03-29T00:00+02:00'],
    ['2027-10-31', '2027-11-01T00:00+01:00'],
  ])('due on %s becomes overdue at local midnight', (day, midnight) => {
    const task = createTask({ day });
    expect(isTaskOverdue(task, Date.parse(midnight) - 1)).toBe(false);
    expect(isTaskOverdue(task, Date.parse(midnight))).toBe(true);
  });

  it('keeps its day in another time zone', () => {
    const task = createTask({ day: '2027-12-31' });
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(new Date(task.dueAt).getFullYear()).toBe(2028);
    expect(getDueDay(task)).toBe('2027-12-31');
  });
});

describe('a repeating task', () => {
  it('keeps 10:00 and its reminder at 18:00 the day before across a clock change', () => {
    const task = createTask(
      { day: '2027-03-21', timeOfDay: '10:00', repeat: 'days', repeatDays: 7 },
      { remindAt: Date.parse('2027-03-20T18:00+01:00') },
    );
    expect(buildSuccessor(task)).toMatchObject({
      dueAt: Date.parse('2027-03-28T10:00+02:00'),
      remindAt: Date.parse('2027-03-27T18:00+01:00'),
    });
  });

  it('keeps its local time for any start and interval', () => {
    fc.assert(
      fc.property(dayArbitrary, fc.integer({ min: 1, max: 400 }), (day, repeatDays) => {
        const successor = buildSuccessor(createTask({ day, timeOfDay: '10:00', repeat: 'days', repeatDays }));
        expect(getTimeOfDay(successor.dueAt)).toBe('10:00');
      }),
    );
  });

  it('skips the occurrences that were missed and keeps its rhythm', () => {
    fc.assert(
      fc.property(dayArbitrary, fc.nat(500), fc.integer({ min: 1, max: 60 }), (day, delayDays, repeatDays) => {
        const nextDay = findNextDueDay(
          createTask({ day, repeat: 'days', repeatDays }),
          addCalendarDays(day, delayDays),
        );
        const offsetDays = (Date.parse(nextDay) - Date.parse(day)) / DAY_MS;
        expect(offsetDays % repeatDays).toBe(0);
        expect(offsetDays).toBeGreaterThan(delayDays);
        expect(offsetDays).toBeLessThanOrEqual(delayDays + repeatDays);
      }),
    );
  });

  it.each([
    ['2027-09-01', '2027-08-20', '2028-09-01'],
    ['2024-09-01', '2027-01-08', '2027-09-01'],
    ['2028-02-29', '2028-02-29', '2029-02-28'],
  ])('due yearly on %s and done on %s comes back on %s', (day, today, expectedDay) => {
    expect(findNextDueDay(createTask({ day, repeat: 'yearly' }), today)).toBe(expectedDay);
  });

  it('ends at the last storable date', () => {
    expect(buildSuccessor(createTask({ day: '2199-06-01', repeat: 'yearly' }))).toBeUndefined();
  });

  it('requires its interval', () => {
    expect(findRecordIssues('tasks', { title: 'Feed', ...buildDue('2027-05-01'), repeat: 'days' })).toEqual([
      { field: 'repeatDays', code: 'required' },
    ]);
  });

  it('gives each of 10,000 occurrences its own valid id', () => {
    const ids = [TASK_ID];
    while (ids.length < 10_000) ids.push(deriveSuccessorId(ids.at(-1)));
    expect(new Set(ids.filter((id) => ID_PATTERN.test(id))).size).toBe(10_000);
  });
});

describe('rescheduling', () => {
  const task = createTask({ day: '2027-05-10', hasReminder: true });

  it('postpones an overdue task from today, with its reminder', () => {
    expect(postponeSchedule(task, 1, '2027-05-20')).toMatchObject({
      dueOn: '2027-05-21',
      remindAt: Date.parse('2027-05-21T08:00+02:00'),
    });
  });

  it('moves a default reminder to a new hour', () => {
    expect(setDueTime(task, '15:30').remindAt).toBe(Date.parse('2027-05-10T15:30+02:00'));
  });

  it('keeps a custom reminder when the hour changes', () => {
    const remindAt = Date.parse('2027-05-09T19:00+02:00');
    expect(setDueTime({ ...task, remindAt }, '15:30').remindAt).toBe(remindAt);
  });
});

it.each([
  [{ day: '2027-05-10', timeOfDay: '11:59' }, 'overdue'],
  [{ day: '2027-05-10' }, 'today'],
  [{ day: '2027-05-17' }, 'week'],
  [{ day: '2027-05-18' }, 'later'],
  [{ day: '2027-05-01', status: 'cancelled' }, 'cancelled'],
])('at noon on 10 May, lists %o under %s', (newTask, expectedName) => {
  const entry = { task: createTask(newTask), dueDay: newTask.day, apiary: null };
  expect(groupTasks([entry], Date.parse('2027-05-10T12:00+02:00'))).toEqual([{ name: expectedName, entries: [entry] }]);
});

it("offers a hive's task to the owner and to the editors of the hive or its apiary", () => {
  const createShare = (fields) => ({ hiveId: null, apiaryId: null, role: 'editor', status: 'accepted', ...fields });
  const shares = [
    { userId: 'hiveEditor', hiveId: 'hive' },
    { userId: 'apiaryEditor', apiaryId: 'apiary' },
    { userId: 'viewer', hiveId: 'hive', role: 'viewer' },
    { userId: 'invitee', hiveId: 'hive', status: 'pending' },
    { userId: 'otherHiveEditor', hiveId: 'otherHive' },
  ].map(createShare);
  expect(listAssigneeIds(shares, { ownerId: 'owner', hiveId: 'hive', apiaryId: 'apiary' })).toEqual([
    'owner',
    'hiveEditor',
    'apiaryEditor',
  ]);
});

it('offers for several hives only the editors of them all', () => {
  const shares = [
    { userId: 'apiaryEditor', apiaryId: 'apiary', role: 'editor', status: 'accepted' },
    { userId: 'hiveEditor', hiveId: 'first', role: 'editor', status: 'accepted' },
  ];
  const hives = ['first', 'second'].map((id) => ({ id, apiaryId: 'apiary', ownerId: 'owner' }));
  expect(listCommonAssigneeIds(shares, hives)).toEqual(['owner', 'apiaryEditor']);
});

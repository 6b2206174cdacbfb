import AxeBuilder from '@axe-core/playwright';
import { ChangeSet } from '../../dev/change-set';
import { DAY_MS } from '../../src/domain/time';
import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import {
  chooseOption,
  fillField,
  getScreen,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  selectTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getTaskRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const createOverdueTask = (user, fields) => user.saveRecord('tasks', { dueAt: Date.now() - DAY_MS, ...fields });

test('a treatment due yesterday is overdue on Home until it is done', { tag: '@check06' }, async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await createOverdueTask(user, { hiveId, type: 'treatment', title: 'Remove strips' });
  await user.saveRecord('tasks', { title: 'Order jars', dueAt: Date.now() + 3 * DAY_MS });
  await openApp(page, user);
  await expect(getTaskRow(page, 'Remove strips')).toContainText('Overdue');
  await expect(getTaskRow(page, 'Order jars')).toBeHidden();

  await getCheckbox(page, 'Remove strips, H1').click();
  await expect(getTaskRow(page, 'Remove strips')).toBeHidden();
  await expect
    .poll(() => user.pullRows('tasks'))
    .toContainEqual(expect.objectContaining({ title: 'Remove strips', status: 'done', doneAt: expect.any(Number) }));
});

test('a double tap completes one task, which Undo brings back', async ({ page, user }) => {
  for (const title of ['First', 'Second']) await createOverdueTask(user, { title });
  await openApp(page, user);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await getCheckbox(page, 'First').dblclick();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await pressButton(page, 'Undo');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
});

test('Home shows five of 300 due tasks and leads to the others', async ({ page, user }) => {
  const changeSet = new ChangeSet();
  for (let index = 0; index < 300; index += 1)
    changeSet.addRecord('tasks', { title: `Task ${index}`, dueAt: Date.now() - DAY_MS });
  await user.pushChangeSet(changeSet);
  await openApp(page, user);
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await pressButton(page, '295 more tasks due');
  await expect(getScreen(page).getByText('300 tasks')).toBeVisible();
});

test('a weekly task planned offline on a hive comes back at 10:00 after the clock change', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/hives/${hiveId}`);
  await goOffline(page);
  await pressButton(page, 'Add');
  await pressButton(page, 'Task');
  await chooseOption(page, 'Treatment');
  await fillField(page, 'Due on', '2060-03-25');
  await getCheckbox(page, 'Set a time').click();
  await getCheckbox(page, 'Send a reminder').click();
  await chooseOption(page, 'Day before');
  await chooseOption(page, 'Every few days');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'H1' })).toBeVisible();
  await pressButton(page, 'Back');
  await selectTab(page, 'Tasks');
  await getCheckbox(page, 'Treatment, H1').click();
  await expect(getTaskRow(page, 'Treatment')).toContainText('1 Apr 2060, 10:00');

  await goOnline(page);
  await expect
    .poll(() => user.pullRows('tasks'))
    .toContainEqual(
      expect.objectContaining({ hiveId, status: 'open', remindAt: Date.parse('2060-03-31T10:00+02:00') }),
    );
});

test('a visit completes the task that it was opened from and plans its follow-up', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await createOverdueTask(user, { hiveId, type: 'visit', title: 'Look for eggs' });
  await openApp(page, user, '/tasks');
  await pressButton(page, 'Visit H1');
  await selectTab(page, 'Notes and photos');
  await getCheckbox(page, 'Create a follow-up task').click();
  await fillField(page, 'Due on', '2060-05-01');
  await pressButton(page, 'Save');
  await expect(getTaskRow(page, 'Follow-up visit')).toContainText('1 May 2060');
  await expect
    .poll(() => user.pullRows('tasks'))
    .toContainEqual(expect.objectContaining({ title: 'Look for eggs', status: 'done' }));
});

test('filters by status, type and apiary combine', async ({ page, user }) => {
  const { hiveId } = await user.createApiary('Orchard');
  const { apiaryId } = await user.createApiary('Heath');
  await createOverdueTask(user, { title: 'Match', hiveId, type: 'treatment', status: 'done' });
  await createOverdueTask(user, { title: 'Other status', hiveId, type: 'treatment' });
  await createOverdueTask(user, { title: 'Other type', hiveId, type: 'visit', status: 'done' });
  await createOverdueTask(user, { title: 'Other apiary', apiaryId, type: 'treatment', status: 'done' });
  await openApp(page, user, '/tasks');
  await pressButton(page, 'Filters');
  for (const option of ['Done', 'Treatment', 'Orchard']) await chooseOption(page, option);
  await pressButton(page, 'Show 1 task');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Match, H1');
});

test("the calendar is accessible and lists the chosen day's tasks", async ({ page, user }) => {
  await page.clock.install({ time: new Date('2026-05-31T12:00+02:00') });
  await user.saveRecord('tasks', { title: 'Add supers', dueAt: Date.parse('2026-06-15T00:30+02:00') });
  await openApp(page, user, '/tasks');
  await selectTab(page, 'Calendar');
  await expect(getScreen(page).getByText('No tasks')).toBeVisible();
  await pressButton(page, 'Next month');
  await chooseOption(page, /15 June, 1 task$/);
  await expect(getTaskRow(page, 'Add supers')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a task can be edited, cancelled and deleted', async ({ page, user }) => {
  const taskId = await createOverdueTask(user, { title: 'Order jars' });
  await openApp(page, user, `/tasks/${taskId}`);
  await pressButton(page, 'Edit task');
  await fillField(page, 'Title', 'Order lids');
  await pressButton(page, 'Save');
  await pressButton(page, 'Cancel this task');
  await expect.poll(() => user.pullRows('tasks')).toMatchObject([{ title: 'Order lids', status: 'cancelled' }]);

  await page.goto(`/tasks/${taskId}`);
  await pressButton(page, 'Delete this task');
  await expect.poll(() => user.pullRows('tasks')).toMatchObject([{ deleted: true }]);
});

test('an editor completes the task that the owner assigns to them', async ({ page, secondDevice, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2', 'H3', 'H4', 'H5', 'H6', 'H7']);
  const editor = await ApiUser.signIn(user.serverUrl);
  await editor.saveRecord('profiles', { displayName: 'Camille' }, editor.id);
  await shareWith(user, editor, { apiaryId }, 'editor');
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, /actions/i);
  await pressButton(page, 'Add a task');
  await fillField(page, 'Title', 'Add a super');
  await pressButton(page, 'Hive: Whole apiary');
  await chooseOption(page, 'H7');
  await chooseOption(page, 'Camille');
  await pressButton(page, 'Save');
  await expect.poll(() => editor.pullRows('tasks')).toMatchObject([{ assigneeId: editor.id }]);

  await openApp(secondDevice, editor);
  await expect(getTaskRow(secondDevice, 'Add a super')).toContainText('H7 · Orchard · For you');
  await getCheckbox(secondDevice, 'Add a super, H7').click();
  await expect.poll(() => user.pullRows('tasks')).toMatchObject([{ status: 'done' }]);
});

test('a viewer reads a task and has no way to change it', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  const taskId = await createOverdueTask(user, { hiveId, type: 'visit', title: 'Look for eggs' });
  const viewer = await ApiUser.signIn(user.serverUrl);
  await shareWith(user, viewer, { hiveId }, 'viewer');
  await openApp(page, viewer, '/tasks');
  await expect(getTaskRow(page, 'Look for eggs')).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await getTaskRow(page, 'Look for eggs').click();
  await expect(getScreen(page).getByRole('button')).toHaveText(['', 'H1 · Orchard']);
  await page.goto(`/tasks/edit?id=${taskId}`);
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
});

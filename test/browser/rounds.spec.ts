import { ChangeSet } from '../../dev/change-set';
import { MIN_COLONIES_FOR_SHORTCUTS } from '../../src/domain/limits';
import { DAY_MS } from '../../src/domain/time';
import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import { chooseOption, fillField, getScreen, goOffline, goOnline, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const LAST_ANSWERS = { population: 4, brood: 4, reserves: 3, aggressiveness: 2, swarming: 'none', queenSeen: true };
const NEW_ANSWERS = {
  population: 5,
  brood: 3,
  reserves: 2,
  aggressiveness: 1,
  swarming: 'queenCells',
  queenSeen: false,
};
const NEW_ANSWER_LABELS = ['5 Very strong', '3 Moderate', '2 Low', '1 Very gentle', 'Cells', 'No'];

const expectTitle = (page, title) => expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

/** Creates the hives H1 to H`hiveCount`, each with a visit of last week. */
async function createVisitedApiary(user, hiveCount) {
  const names = Array.from({ length: hiveCount }, (_, index) => `H${index + 1}`);
  const apiary = await user.createApiary('Orchard', names);
  const changeSet = new ChangeSet();
  const at = Date.now() - 7 * DAY_MS;
  for (const [index, hiveId] of apiary.hiveIds.entries())
    changeSet.addRecord('visits', { ...LAST_ANSWERS, hiveId, at, notes: `Last note of ${names[index]}` });
  await user.pushChangeSet(changeSet);
  return apiary;
}

/** Resolves to the hives' ids. */
async function startRound(page, user, hiveCount) {
  const { apiaryId, hiveIds } = await createVisitedApiary(user, hiveCount);
  await openApp(page, user, `/apiaries/${apiaryId}`);
  if (hiveCount < MIN_COLONIES_FOR_SHORTCUTS) await pressButton(page, 'Apiary actions');
  await pressButton(page, 'Start a round');
  await expectTitle(page, 'H1');
  return hiveIds;
}

async function saveUnchangedVisit(page) {
  await pressButton(page, 'Same as last time');
  await pressButton(page, 'Save');
}

/** Resolves to one list per hive, of the visits that the server has received from the round. */
async function pullRoundVisits(user, hiveIds) {
  const visits = (await user.pullRows('visits')).filter(({ at }) => at > Date.now() - DAY_MS);
  return hiveIds.map((hiveId) => visits.filter((visit) => visit.hiveId === hiveId));
}

test.use({ viewport: { width: 360, height: 640 } });

test.describe('a round', { tag: '@round' }, () => {
  test("shows the hive's due task only, and completes it", async ({ page, user }) => {
    const { apiaryId, hiveIds } = await createVisitedApiary(user, 2);
    const taskId = await user.saveRecord('tasks', { hiveId: hiveIds[0], title: 'Feed', dueAt: Date.now() - DAY_MS });
    await user.saveRecord('tasks', { hiveId: hiveIds[0], title: 'Requeen', dueAt: Date.now() + 7 * DAY_MS });
    await user.saveRecord('tasks', { hiveId: hiveIds[1], title: 'Add a super', dueAt: Date.now() - DAY_MS });
    await openApp(page, user, `/apiaries/${apiaryId}/round`);
    await expect(page.getByRole('checkbox')).toHaveText(['Feed']);
    await page.getByRole('checkbox').click();
    await expect(page.getByRole('checkbox')).toBeChecked();
    await expect
      .poll(() => user.pullRows('tasks'))
      .toContainEqual(expect.objectContaining({ id: taskId, status: 'done' }));
  });

  test('of 40 hives, offline, takes 7 taps a changed hive and 2 an unchanged one', async ({ page, user }) => {
    test.slow();
    const hiveIds = await startRound(page, user, 40);
    await goOffline(page);
    const counter = await page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      addEventListener('pointerdown', () => state.tapCount++, { capture: true });
      return state;
    });
    const isChanged = (hiveIndex) => hiveIndex % 10 === 0;

    for (const hiveIndex of hiveIds.keys()) {
      await expectTitle(page, `H${hiveIndex + 1}`);
      if (isChanged(hiveIndex)) for (const label of NEW_ANSWER_LABELS) await chooseOption(page, label);
      else await pressButton(page, 'Same as last time');
      await pressButton(page, 'Save');
    }

    await expect(getScreen(page)).toContainText('40 of 40 hives visited');
    expect(await counter.jsonValue()).toEqual({ tapCount: 4 * 7 + 36 * 2 });
    await goOnline(page);
    await expect
      .poll(() => pullRoundVisits(user, hiveIds))
      .toMatchObject(hiveIds.map((_, hiveIndex) => [isChanged(hiveIndex) ? NEW_ANSWERS : LAST_ANSWERS]));
  });

  test('shows the last note and every answer at glove size, without scrolling', async ({ page, user }) => {
    await startRound(page, user, 2);
    await expect(getScreen(page).getByText('Last note of H1')).toBeInViewport();
    await expect(page.getByRole('radio')).toHaveCount(25);
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 0.99 });
    const sizes = await page
      .getByRole('radio')
      .evaluateAll((options) => options.flatMap((option) => [option.offsetWidth, option.offsetHeight]));
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(64);
  });

  test('resumes from Home after the tab is closed, with the unsaved answers', async ({ page, context, user }) => {
    await startRound(page, user, 3);
    await goOffline(page);
    await pressButton(page, 'Skip');
    await expectTitle(page, 'H2');
    await chooseOption(page, '2 Low');
    // A save is acknowledged on screen, and the draft above is written before it.
    await pressButton(page, 'Previous hive');
    await expectTitle(page, 'H1');
    await saveUnchangedVisit(page);
    await expectTitle(page, 'H2');
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/');
    await expect(getScreen(reopened)).toContainText('1 of 3 hives visited');
    await pressButton(reopened, 'Resume round');
    await expectTitle(reopened, 'H2');
    await expect(reopened.getByRole('radio', { name: '2 Low' })).toBeChecked();
  });

  test('ignores a second tap on Save that reaches the next hive', async ({ page, user }) => {
    const hiveIds = await startRound(page, user, 3);
    await pressButton(page, 'Same as last time');
    await page.getByRole('button', { name: 'Save' }).evaluate((saveButton) => {
      const { x, y, height } = saveButton.getBoundingClientRect();
      new MutationObserver((_, observer) => {
        if (saveButton.isConnected) return;
        observer.disconnect();
        document.elementFromPoint(x + 2, y + height / 2).click();
      }).observe(document.body, { childList: true, subtree: true });
    });
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Skip' })).toBeEnabled();
    await expectTitle(page, 'H2');
    await expect.poll(() => pullRoundVisits(user, hiveIds)).toMatchObject([[LAST_ANSWERS], [], []]);
  });

  test("corrects the previous hive's visit instead of adding another", async ({ page, user }) => {
    const hiveIds = await startRound(page, user, 2);
    await saveUnchangedVisit(page);
    await pressButton(page, 'Previous hive');
    await expectTitle(page, 'H1');
    await chooseOption(page, '2 Low');
    await pressButton(page, 'Save');
    await expect.poll(() => pullRoundVisits(user, hiveIds)).toMatchObject([[{ ...LAST_ANSWERS, reserves: 2 }], []]);
  });

  test('ends with what to bring, which is kept as a task', async ({ page, user }) => {
    await startRound(page, user, 2);
    await chooseOption(page, '1 Empty');
    await pressButton(page, /^Notes, photos and more/);
    await fillField(page, 'Notes', 'Robbed');
    await page.getByRole('checkbox', { name: 'Hornets' }).click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');
    await pressButton(page, 'Skip');
    await pressButton(page, 'Keep this list as a task');
    await pressButton(page, 'Finish round');

    await expectTitle(page, 'Orchard');
    await expect
      .poll(() => user.pullRows('tasks'))
      .toMatchObject([{ title: 'Next round', notes: '1 × Syrup or fondant: H1\n1 × Hornet guard or trap: H1' }]);
  });

  test('holds a wake lock until it is left', async ({ page, user }) => {
    await page.addInitScript(() => {
      globalThis.wakeLockCount = 0;
      navigator.wakeLock.request = async () => {
        globalThis.wakeLockCount++;
        return { release: async () => globalThis.wakeLockCount-- };
      };
    });
    const countWakeLocks = () => page.evaluate(() => globalThis.wakeLockCount);
    await startRound(page, user, 2);
    await expect.poll(countWakeLocks).toBe(1);
    await pressButton(page, 'Back');
    await expect.poll(countWakeLocks).toBe(0);
  });

  test('is closed to a viewer', async ({ page, user, baseURL }) => {
    const owner = await ApiUser.signIn(baseURL);
    const { apiaryId } = await createVisitedApiary(owner, 2);
    await shareWith(owner, user, { apiaryId }, 'viewer');
    await openApp(page, user, `/apiaries/${apiaryId}/round`);
    await expectTitle(page, 'Not available');
  });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { LocalDatabase } from '../../src/app/data/local/local-database';
import { common } from '../../src/app/text/common';
import { ApiUser } from '../support/api-user';
import { listBrowserOnlyUsages } from './support/host-tree';
import { buildLinkPath, ROUTE_CASES } from './support/route-links';
import { createSignedInPhone, launchApp, SERVER_URL } from './support/test-phone';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } }, persist() {} };

const demoUser = new ApiUser(SERVER_URL, JSON.parse(process.env.TEST_DEMO_SESSION));
const dataSources = [jest.spyOn(LocalDatabase.prototype, 'findRawRows'), jest.spyOn(globalThis, 'fetch')];
const demoRowsByTable = {};
let device;
let parentParams;

async function findDemoRecord(table) {
  demoRowsByTable[table] ??= await demoUser.pullRows(table);
  const record = demoRowsByTable[table].find((row) => !row.deleted);
  if (!record) throw new Error(`The demo account has no record in the table ${table}.`);
  return record;
}

/** Resolves once a render starts no further query or request. Layout events make the charts draw. */
async function waitUntilIdle() {
  const countCalls = () => dataSources.reduce((total, spy) => total + spy.mock.calls.length, 0);
  let callCount;
  do {
    callCount = countCalls();
    for (const view of screen.root.findAll((node) => node.type === 'View' && node.props.onLayout))
      act(() => void view.props.onLayout(LAYOUT_EVENT));
    await act(() => Promise.allSettled(dataSources.flatMap((spy) => spy.mock.results.map(({ value }) => value))));
  } while (countCalls() > callCount);
}

async function expectValidScreen() {
  await waitUntilIdle();
  expect(screen.queryByText(common.en.crash.title)).not.toBeOnTheScreen();
  expect(screen.queryByText(common.en.unavailable.heading)).not.toBeOnTheScreen();
  expect(listBrowserOnlyUsages(screen.toJSON())).toEqual([]);
}

/** The tabs of the screen itself, without those of the main navigation. */
function listScreenTabs() {
  const isInsideMain = (node) => node !== null && (node.props.role === 'main' || isInsideMain(node.parent));
  return screen.queryAllByRole('tab').filter(isInsideMain);
}

beforeAll(async () => {
  device = await createSignedInPhone(demoUser);
  const hive = await findDemoRecord('hives');
  parentParams = { hiveId: hive.id, apiaryId: hive.apiaryId, lotId: (await findDemoRecord('lots')).id };
});

test.each(ROUTE_CASES)('$name renders with each of its tabs', async ({ path, component, idTable }) => {
  const params = idTable ? { id: (await findDemoRecord(idTable)).id } : parentParams;
  launchApp(device, buildLinkPath(path, params));
  await waitFor(() => screen.queryByText(common.en.crash.title) ?? screen.UNSAFE_getByType(component));
  await screen.findAllByRole('heading');
  await expectValidScreen();

  for (let index = 0; index < listScreenTabs().length; index++) {
    await userEvent.press(listScreenTabs()[index]);
    await expectValidScreen();
  }
});

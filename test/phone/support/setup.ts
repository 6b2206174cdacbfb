import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-camera-kit', () => require('./fake-camera-kit'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The first render of a screen includes the time that Babel takes to transform it.
configure({ asyncUtilTimeout: 60_000 });

// The query cache's five-minute garbage collection timers would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

let consoleMessages;

beforeEach(() => {
  // The database and the server update the screens on their own schedule, outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
});

afterEach(() => expect(consoleMessages).toEqual([]));

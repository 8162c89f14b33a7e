import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs in these tests, with its sync worker and timers, so state also changes
// between a test's steps. Tests wait for the screen instead of wrapping each update in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  useCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
}));

afterEach(() => jest.useRealTimers());

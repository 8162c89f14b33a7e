import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  useCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
}));

import { Appearance } from 'react-native';

import { setNativeAppearance } from '@/device/setNativeAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

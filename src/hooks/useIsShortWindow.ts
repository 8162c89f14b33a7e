import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True if an illustration would move the screen's main action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

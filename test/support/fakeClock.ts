import { act } from '@testing-library/react-native';

/** Installs fake timers until the end of the test, at local noon on Wednesday 20 May 2026. */
export function installFakeClock() {
  jest.useFakeTimers({ now: new Date(2026, 4, 20, 12) });
}

/** Advances the fake timers and renders the updates that they cause. */
export async function advanceClock(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

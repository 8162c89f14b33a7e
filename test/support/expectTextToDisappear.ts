import { screen, waitFor } from '@testing-library/react-native';

export function expectTextToDisappear(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

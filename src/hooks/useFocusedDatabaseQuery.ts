import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from './useDatabaseQuery';

type Options<Data> = Omit<Parameters<typeof useDatabaseQuery<Data>>[0], 'isEnabled'>;

/** Like `useDatabaseQuery`, but a hidden screen defers its query until it is focused again. */
export function useFocusedDatabaseQuery<Data>(options: Options<Data>): UseQueryResult<Data> {
  return useDatabaseQuery({ ...options, isEnabled: useIsFocused() });
}

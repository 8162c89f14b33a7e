import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

export function useAppNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}

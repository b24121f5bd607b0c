import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/navigation/types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

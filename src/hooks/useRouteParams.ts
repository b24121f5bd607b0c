import { useRoute } from '@react-navigation/native';
import type { AppRoutes } from '@/navigation/screens';

export function useRouteParams<Name extends keyof AppRoutes>(): AppRoutes[Name] {
  return useRoute().params as AppRoutes[Name];
}

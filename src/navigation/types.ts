import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppRoutes } from './screens';

export type RouteName = keyof AppRoutes;
export type TabName = Extract<RouteName, 'Home' | 'Animals' | 'Tasks' | 'Kennels' | 'More'>;

export type TabRoutes = Pick<AppRoutes, TabName>;
export type StackRoutes = Omit<AppRoutes, TabName> & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/context/ThemeContext';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

interface AppFrameProps {
  hasNavigation: boolean;
  activeRoute: string | undefined;
  children: ReactNode;
}

/** Adds the icon rail on a tablet, and the sidebar and top bar on a desktop. */
export function AppFrame({ hasNavigation, activeRoute, children }: AppFrameProps) {
  const { isWide, isDesktop } = useLayout();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <StatusBar style={isDesktop && colorScheme === 'light' ? 'dark' : 'light'} />
      {hasNavigation && isWide && <Sidebar activeRoute={activeRoute} isExpanded={isDesktop} />}
      <View className="min-w-0 flex-1">
        {hasNavigation && isDesktop && <TopBar />}
        <View role="main" className="min-h-0 flex-1">
          {children}
        </View>
      </View>
    </View>
  );
}

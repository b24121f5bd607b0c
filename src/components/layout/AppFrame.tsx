import clsx from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/context/ThemeContext';
import { useScreenReaderLayer } from '@/services/device/screen-reader';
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
  const { layerProps } = useScreenReaderLayer();
  const mainRef = useRef<View>(null);
  return (
    <View
      {...layerProps}
      className="flex-1 flex-row"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style={isDesktop && colorScheme === 'light' ? 'dark' : 'light'} />
      {hasNavigation && isWide && (
        <Sidebar
          activeRoute={activeRoute}
          isExpanded={isDesktop}
          // Tab then continues in the screen, not through the remaining links.
          onNavigate={() => mainRef.current?.focus()}
        />
      )}
      <View className="min-w-0 flex-1">
        {isDesktop && (hasNavigation ? <TopBar /> : <View style={{ height: insets.top }} />)}
        <View ref={mainRef} role="main" tabIndex={-1} className="min-h-0 flex-1 web:outline-none">
          {children}
        </View>
      </View>
      {/* Keeps the status bar legible above the rail, and above content that scrolls under it. */}
      <View
        className={clsx('absolute left-0 right-0 top-0', isDesktop ? 'bg-surface' : 'bg-header')}
        style={{ height: insets.top }}
      />
    </View>
  );
}

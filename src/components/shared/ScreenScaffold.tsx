import { useRoute } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHeader, DesktopHeader, type ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { StatusBanners } from '@/components/layout/StatusBanners';
import { useLayout } from '@/hooks/useLayout';
import { isTabRoute } from '@/navigation/destinations';
import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { BottomClearanceContext, ScreenScrollView } from './ScreenScrollView';

const FLOATING_BUTTON_CLEARANCE = 68;
const MAX_NARROW_WIDTH = 720;
const MAX_CONTENT_WIDTH = 1400;

export interface ScreenScaffoldProps extends ScreenHeaderProps {
  /** Buttons pinned above the bottom inset and the keyboard, in a row. Give each `isFlexible`. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a PaginatedList does. */
  isScrollable?: boolean;
  /** Set to false to turn off pull to refresh. */
  isRefreshable?: boolean;
  /** Limits the content to one centred column on a wide window. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The root of every screen: header, status banners, content and pinned actions, clear of the safe areas. */
export function ScreenScaffold({
  footer,
  isScrollable = true,
  isRefreshable = true,
  isNarrow = false,
  children,
  ...headerProps
}: ScreenScaffoldProps) {
  const { isWide, isDesktop, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const hasTabBar = isTabRoute(useRoute().name) && !isWide;
  const bottomInset = hasTabBar || footer ? 0 : insets.bottom;
  const floatingAction = isDesktop ? undefined : headerProps.primaryAction;
  const maxWidth = isNarrow ? MAX_NARROW_WIDTH : MAX_CONTENT_WIDTH;

  return (
    <View className="flex-1 bg-background">
      {isDesktop ? (
        <View className="w-full self-center" style={{ maxWidth }}>
          <DesktopHeader {...headerProps} />
        </View>
      ) : (
        <BrandHeader {...headerProps} />
      )}
      <View className={clsx('flex-1 overflow-hidden bg-background', !isDesktop && '-mt-6 rounded-t-sheet')}>
        <View className="w-full self-center" style={{ maxWidth }}>
          <StatusBanners />
        </View>
        <BottomClearanceContext value={bottomInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0)}>
          {isScrollable ? (
            <ScreenScrollView isRefreshable={isRefreshable} maxContentWidth={maxWidth}>
              {children}
            </ScreenScrollView>
          ) : (
            <View className="w-full flex-1 self-center" style={{ maxWidth }}>
              {children}
            </View>
          )}
        </BottomClearanceContext>
        {floatingAction && (
          <View
            className="absolute rounded-field"
            style={{ right: gutter, bottom: bottomInset + 16, boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)' }}
          >
            <Button {...floatingAction} />
          </View>
        )}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

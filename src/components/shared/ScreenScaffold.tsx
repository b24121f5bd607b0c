import { useRoute } from '@react-navigation/native';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHeader, DesktopHeader, type ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { StatusBanners } from '@/components/layout/StatusBanners';
import { useLayout } from '@/hooks/useLayout';
import { isTabRoute } from '@/navigation/destinations';
import { EmptyActionContext } from './EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
import { ScreenFooter } from './ScreenFooter';
import { BottomClearanceContext, ColumnStyleContext, ScreenScrollView } from './ScreenScrollView';

const WIDE_COLUMN_STYLE: ViewStyle = { width: '100%', maxWidth: 1400, alignSelf: 'center' };
const NARROW_COLUMN_STYLE: ViewStyle = { ...WIDE_COLUMN_STYLE, maxWidth: 720 };

export interface ScreenScaffoldProps extends ScreenHeaderProps {
  /** Buttons pinned above the bottom inset and the keyboard, in a row. Give each `isFlexible`. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself and applies ColumnStyleContext, as a PaginatedList does. */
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
  primaryAction,
  children,
  ...headerProps
}: ScreenScaffoldProps) {
  const { isWide, isDesktop } = useLayout();
  const insets = useSafeAreaInsets();
  const hasTabBar = isTabRoute(useRoute().name) && !isWide;
  const bottomInset = hasTabBar || footer ? 0 : insets.bottom;
  const [emptyActionLabel, setEmptyActionLabel] = useState<string>();
  const visibleAction = primaryAction?.label === emptyActionLabel ? undefined : primaryAction;
  const floatingAction = isDesktop ? undefined : visibleAction;
  const columnStyle = isNarrow ? NARROW_COLUMN_STYLE : WIDE_COLUMN_STYLE;

  return (
    <View className="flex-1 bg-background">
      {isDesktop ? (
        <View style={columnStyle}>
          <DesktopHeader {...headerProps} primaryAction={visibleAction} />
        </View>
      ) : (
        <BrandHeader {...headerProps} />
      )}
      <View className={clsx('flex-1 overflow-hidden bg-background', !isDesktop && '-mt-6 rounded-t-sheet')}>
        <View style={columnStyle}>
          <StatusBanners />
        </View>
        <BottomClearanceContext value={bottomInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0)}>
          <ColumnStyleContext value={columnStyle}>
            <EmptyActionContext value={setEmptyActionLabel}>
              {isScrollable ? (
                <ScreenScrollView isRefreshable={isRefreshable}>{children}</ScreenScrollView>
              ) : (
                children
              )}
            </EmptyActionContext>
          </ColumnStyleContext>
        </BottomClearanceContext>
        {floatingAction && <FloatingButton action={floatingAction} hasTabBar={hasTabBar} />}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

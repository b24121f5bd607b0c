import { useRoute } from '@react-navigation/native';
import clsx from 'clsx';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MaxFontScaleContext } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton, type IconAction } from '@/components/shared/IconButton';
import { ColorScope, useColors } from '@/context/ColorContext';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { DESTINATIONS, isTabRoute } from '@/navigation/destinations';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Round buttons at the right. */
  actions?: IconAction[];
  /**
   * A floating button on a phone or tablet; a button beside the title on a desktop.
   * It is hidden while an illustrated EmptyState offers an action of the same label.
   */
  primaryAction?: IconAction;
  /** Content below the title, such as a SearchBar, a SegmentedControl or a HeaderProgress. */
  headerContent?: ReactNode;
  /** Replaces the default action of the back button and of Android's. */
  onBack?: () => void;
}

function HeaderRow({ title, overline, subtitle, actions = [], primaryAction, onBack }: ScreenHeaderProps) {
  const navigation = useAppNavigation();
  const { name: routeName, key: routeKey } = useRoute();
  const { isDesktop } = useLayout();
  useAndroidBackButton(onBack);
  // The sidebar opens a destination directly above the tabs; one opened from another screen keeps Back.
  const isNested =
    !isTabRoute(routeName) && navigation.getState().routes.findIndex(({ key }) => key === routeKey) > 1;
  const isTopLevel = isDesktop
    ? !isNested && DESTINATIONS.some(({ route }) => route === routeName)
    : isTabRoute(routeName);
  const hasBackButton = !isTopLevel && (onBack !== undefined || navigation.canGoBack());
  const isCompact = hasBackButton && !isDesktop;
  const alignment = isCompact && actions.length < 2 ? 'text-center' : undefined;

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          variant="header"
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View className="flex-1">
        {overline ? <AppText color="onHeaderMuted">{overline}</AppText> : null}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={2}
          className={alignment}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="onHeaderMuted"
            numberOfLines={2}
            className={alignment}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className={clsx('flex-row items-center justify-end gap-2', isCompact && 'min-w-11')}>
        {actions.map((action) =>
          isDesktop && action.icon !== 'ellipsis-horizontal' ? (
            <Button
              key={action.label}
              {...action}
              variant={action.icon === 'trash-outline' ? 'danger' : 'secondary'}
              size="small"
            />
          ) : (
            <IconButton key={action.label} {...action} variant="header" />
          ),
        )}
        {isDesktop && primaryAction && <Button {...primaryAction} size="small" />}
      </View>
    </View>
  );
}

/** The brand-coloured header of a phone or tablet screen. The content sheet overlaps its bottom padding. */
export function BrandHeader(props: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <View
      className="gap-3 bg-header pb-10"
      style={{ paddingTop: insets.top + 16, paddingHorizontal: gutter }}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <HeaderRow {...props} />
        {props.headerContent}
      </MaxFontScaleContext>
    </View>
  );
}

/** The desktop header. It sits on the page background, so the header colours are remapped for its content. */
export function DesktopHeader(props: ScreenHeaderProps) {
  const colors = useColors();
  const headerColors = useMemo(
    () => ({
      ...colors,
      onHeader: colors.text,
      onHeaderMuted: colors.textMuted,
      headerControl: colors.border,
      headerInset: colors.border,
    }),
    [colors],
  );
  return (
    <ColorScope colors={headerColors} className="gap-4 px-8 pt-7">
      <HeaderRow {...props} />
      {props.headerContent ? <View className="max-w-[656px] gap-3">{props.headerContent}</View> : null}
    </ColorScope>
  );
}

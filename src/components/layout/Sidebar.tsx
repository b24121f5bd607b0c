import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { Fragment } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Logo } from '@/components/shared/Logo';
import { t } from '@/i18n';
import { useDestinations, type Destination } from '@/navigation/destinations';
import { findRouteDestination } from '@/navigation/route-areas';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';

interface SidebarProps {
  activeRoute: string | undefined;
  /** False shows a narrow rail with the five tabs. */
  isExpanded: boolean;
  onNavigate: () => void;
}

export function Sidebar({ activeRoute, isExpanded, onNavigate }: SidebarProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const destinations = useDestinations().filter(({ route, group }) =>
    isExpanded ? route !== 'More' : group === 'tabs',
  );
  const pinnedDestinations = destinations.filter(({ group }) => group === 'organisation');
  const scrollingDestinations = destinations.filter(({ group }) => group !== 'organisation');
  const activeDestination = activeRoute ? findRouteDestination(activeRoute) : undefined;
  // The rail has only the tabs, where More stands for every other destination.
  const highlightedRoute =
    activeDestination && !isExpanded && activeDestination.group !== 'tabs'
      ? 'More'
      : activeDestination?.route;

  function openDestination({ route, group }: Destination) {
    navigation.dispatch(
      group === 'tabs'
        ? StackActions.popTo('Tabs', { screen: route })
        : (state) =>
            CommonActions.reset({
              index: 1,
              routes: [{ name: 'Tabs', key: state.routes[0]?.key }, { name: route }],
            }),
    );
    onNavigate();
  }

  function renderLink(destination: Destination) {
    const { route, icon } = destination;
    const isActive = route === highlightedRoute;
    const color = isActive ? 'success' : 'text';
    return (
      <Pressable
        key={route}
        role="link"
        aria-current={isActive ? 'page' : undefined}
        onPress={() => openDestination(destination)}
        className={clsx(
          'items-center rounded-field active:opacity-70',
          // In a browser the rows become shorter, so that every destination fits a laptop's window.
          isExpanded ? 'min-h-11 flex-row gap-3 px-3 web:max-h-11 web:min-h-[34px] web:grow' : 'gap-1 py-2.5',
          isActive ? 'bg-success-tint' : 'bg-surface',
        )}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
        <AppText
          variant={isExpanded ? 'body' : 'badge'}
          weight={isActive ? 'semibold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {t(`navigation.destinations.${route}`)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('navigation.mainMenu')}
      className={clsx('border-r border-border bg-surface', isExpanded ? 'w-[232px]' : 'w-[88px]')}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className={clsx('h-[68px] flex-row items-center gap-2.5 px-5', !isExpanded && 'justify-center')}>
        <Logo size={36} />
        {isExpanded && (
          <AppText variant="heading" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('common.appName')}
          </AppText>
        )}
      </View>
      <ScrollView contentContainerClassName="grow px-2.5 pb-2">
        {scrollingDestinations.map((destination, index) => (
          <Fragment key={destination.route}>
            {destination.group !== 'tabs' &&
              destination.group !== scrollingDestinations[index - 1]?.group && (
                <AppText variant="caption" color="textMuted" className="px-3 pb-1 pt-3">
                  {t(`navigation.groups.${destination.group}`)}
                </AppText>
              )}
            {renderLink(destination)}
          </Fragment>
        ))}
      </ScrollView>
      {pinnedDestinations.length > 0 && (
        <View className="border-t border-border px-2.5 py-2">{pinnedDestinations.map(renderLink)}</View>
      )}
    </View>
  );
}

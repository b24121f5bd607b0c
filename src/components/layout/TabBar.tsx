import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { useDestinations } from '@/navigation/destinations';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const tabs = useDestinations().filter(({ group }) => group === 'tabs');
  if (useLayout().isWide) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ route, icon }) => {
        const isActive = state.routes[state.index]?.name === route;
        const color = isActive ? 'success' : 'textMuted';
        return (
          <Pressable
            key={route}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-70"
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-2xl',
                isActive ? 'bg-success-tint' : 'bg-surface',
              )}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
            </View>
            <AppText
              variant="badge"
              weight={isActive ? 'bold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`navigation.destinations.${route}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

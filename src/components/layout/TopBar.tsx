import { CommonActions, NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { createInboxAction } from '@/components/shared/icon-actions';
import { IconButton } from '@/components/shared/IconButton';
import { SearchBar } from '@/components/shared/SearchBar';
import { useSession } from '@/context/SessionContext';
import { useSearchPlaceholder } from '@/hooks/useSearchPlaceholder';
import { t } from '@/i18n';
import { countUnreadNotificationsOptions } from '@/services/api';

const UNREAD_REFRESH_INTERVAL_MS = 30_000;

/** Opens the Search screen as the user types, and empties the field when another screen opens. */
function GlobalSearchBar() {
  const navigationContainer = use(NavigationContainerRefContext);
  const placeholder = useSearchPlaceholder();
  const [search, setSearch] = useState('');

  useEffect(
    () =>
      navigationContainer?.addListener('state', () => {
        if (navigationContainer.getCurrentRoute()?.name !== 'Search') setSearch('');
      }),
    [navigationContainer],
  );

  function showResults(text: string) {
    if (text === search) return;
    setSearch(text);
    navigationContainer?.dispatch(CommonActions.navigate('Search', { search: text }));
  }

  return <SearchBar placeholder={placeholder} value={search} onSearch={showResults} />;
}

export function TopBar() {
  const navigation = useNavigation();
  const { organisation, user } = useSession();
  const insets = useSafeAreaInsets();
  const { data } = useQuery({
    ...countUnreadNotificationsOptions(),
    refetchInterval: UNREAD_REFRESH_INTERVAL_MS,
  });
  const openInbox = () => navigation.dispatch(CommonActions.navigate('Notifications'));

  return (
    <View role="banner" className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row items-center justify-between gap-6 px-8">
        <View className="max-w-[520px] flex-1">
          <GlobalSearchBar />
        </View>
        <View className="max-w-[50%] flex-row items-center gap-4">
          <IconButton {...createInboxAction(data?.unreadCount ?? 0, openInbox)} variant="surface" />
          <Pressable
            role="button"
            aria-label={t('home.profile')}
            onPress={() => navigation.dispatch(CommonActions.navigate('Profile'))}
            className="min-h-11 shrink flex-row items-center gap-3 active:opacity-60"
          >
            <Avatar name={user.name} size={40} />
            <View className="shrink">
              <AppText variant="label" numberOfLines={1}>
                {user.name}
              </AppText>
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {organisation.name}
              </AppText>
            </View>
          </Pressable>
        </View>
      </View>
    </View>
  );
}

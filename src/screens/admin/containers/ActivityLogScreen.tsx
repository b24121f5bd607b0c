import { useState } from 'react';
import { View } from 'react-native';
import { NoResults } from '@/components/shared/EmptyState';
import { OptionChip } from '@/components/shared/OptionChip';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listActivityInfiniteOptions, listTeamMembersOptions } from '@/services/api';
import { ActivityCard } from '../components/ActivityCard';

export function ActivityLogScreen() {
  const { formatInstantDate } = useFormat();
  const openRecord = useOpenRecord();
  const [search, setSearch] = useState('');
  const [userId, setUserId] = useState<string>();
  const query = usePagedQuery(listActivityInfiniteOptions({ query: { search, userId } }));
  const members = useApiQuery(listTeamMembersOptions()).data?.items ?? [];
  const userOptions = members.map(({ id, name }) => ({ value: id, label: name }));

  function clearFilters() {
    setSearch('');
    setUserId(undefined);
  }

  return (
    <ScreenScaffold
      title={t('admin.links.ActivityLog.title')}
      isNarrow
      isScrollable={false}
      headerContent={
        <SearchBar placeholder={t('admin.activity.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={query}
        header={
          <View className="flex-row">
            <OptionChip
              label={t('admin.activity.teamMember')}
              options={userOptions}
              value={userId}
              onChange={setUserId}
            />
          </View>
        }
        getGroupTitle={(entry) => formatInstantDate(entry.createdAt)}
        renderItem={(entry) => <ActivityCard entry={entry} onOpen={openRecord} />}
        emptyState={<NoResults onClear={clearFilters} />}
      />
    </ScreenScaffold>
  );
}

import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { MESSAGE_CHANNELS } from '@/components/shared/reminders/message-channels';
import { UnconfiguredChannelBanners } from '@/components/shared/reminders/UnconfiguredChannelBanners';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { ALL_OPTION, toOptions } from '@/lib/options';
import { listMessagesInfiniteOptions, retryMessageMutation, type MessageStatus } from '@/services/api';
import { MessageCard } from '../components/MessageCard';

const REFRESH_INTERVAL_MS = 5000;

export function MessageLogScreen() {
  const { canWrite } = usePermissions();
  const { formatInstantDate } = useFormat();
  const [status, setStatus] = useState<MessageStatus>();
  const query = usePagedQuery(listMessagesInfiniteOptions({ query: { status } }), {
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const retry = useSave(retryMessageMutation(), { successMessage: t('messages.retried') });
  const statusOptions = toOptions(t('messages.status', { returnObjects: true }));

  return (
    <ScreenScaffold title={t('messages.title')} isScrollable={false} isNarrow>
      <PaginatedList
        query={query}
        header={
          <>
            <UnconfiguredChannelBanners channels={MESSAGE_CHANNELS} />
            <FilterChips options={[ALL_OPTION, ...statusOptions]} value={status} onChange={setStatus} />
          </>
        }
        getGroupTitle={({ createdAt }) => formatInstantDate(createdAt)}
        renderItem={(message) => (
          <MessageCard
            message={message}
            isRetrying={retry.pendingVariables?.path.id === message.id}
            onRetry={
              canWrite('organisation:configure') ? () => retry.save({ path: { id: message.id } }) : undefined
            }
          />
        )}
        emptyState={
          status ? (
            <NoResults onClear={() => setStatus(undefined)} />
          ) : (
            <EmptyState
              icon="mail"
              animals={['beagle', 'whiteRabbit']}
              title={t('messages.emptyTitle')}
              message={t('messages.emptyMessage')}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}

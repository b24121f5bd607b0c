import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { NotificationRow } from '@/components/shared/notifications/NotificationRow';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
  type InboxNotification,
} from '@/services/api';
import { UnreadMarker } from '../components/UnreadMarker';

export function NotificationsScreen() {
  const { formatInstantDate, formatTime } = useFormat();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = usePagedQuery(
    listNotificationsInfiniteOptions({ query: isUnreadOnly ? { isRead: false } : {} }),
  );
  const unreadCount = useApiQuery(countUnreadNotificationsOptions()).data?.unreadCount ?? 0;
  const markRead = useSave(markNotificationReadMutation());
  const markAllRead = useSave(markAllNotificationsReadMutation(), {
    successMessage: t('inbox.allMarkedRead'),
  });

  const markAllAction: IconAction = {
    icon: 'checkmark-done',
    label: t('inbox.markAllRead'),
    isBusy: markAllRead.isSaving,
    onPress: () => markAllRead.save({}),
  };

  function renderNotification(notification: InboxNotification) {
    const { id, title, isRead, createdAt } = notification;
    return (
      <ListGroup>
        <NotificationRow
          notification={notification}
          control={!isRead && <UnreadMarker title={title} onPress={() => markRead.save({ path: { id } })} />}
        >
          <AppText variant="badge" weight="regular" color="textMuted" className="mt-0.5">
            {formatTime(createdAt)}
          </AppText>
        </NotificationRow>
      </ListGroup>
    );
  }

  return (
    <ScreenScaffold
      title={t('inbox.title')}
      isNarrow
      isScrollable={false}
      primaryAction={unreadCount > 0 ? markAllAction : undefined}
    >
      <PaginatedList
        query={query}
        header={
          <FilterChips
            options={[
              { value: false, label: t('common.all') },
              {
                value: true,
                label: unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.unread'),
              },
            ]}
            value={isUnreadOnly}
            onChange={setIsUnreadOnly}
          />
        }
        getGroupTitle={({ createdAt }) => formatInstantDate(createdAt)}
        renderItem={renderNotification}
        emptyState={
          <EmptyState
            icon="notifications"
            animals={['husky', 'calicoCat']}
            title={t(isUnreadOnly ? 'inbox.noUnreadTitle' : 'inbox.emptyTitle')}
            message={t(isUnreadOnly ? 'inbox.noUnreadMessage' : 'inbox.emptyMessage')}
            action={
              isUnreadOnly ? { label: t('inbox.showAll'), onPress: () => setIsUnreadOnly(false) } : undefined
            }
          />
        }
      />
    </ScreenScaffold>
  );
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { markNotificationReadMutation, type InboxNotification } from '@/services/api';
import { IconTile, type TonedIcon } from '../IconTile';
import { ListRow, type ListRowProps } from '../ListRow';

const KIND_STYLES: Record<InboxNotification['kind'], TonedIcon> = {
  task_assigned: { icon: 'checkbox-outline', tone: 'info' },
  task_overdue: { icon: 'alarm-outline', tone: 'danger' },
  hold_ended: { icon: 'lock-open-outline', tone: 'success' },
  vaccination_due: { icon: 'shield-checkmark-outline', tone: 'warning' },
  medication_due: { icon: 'medical-outline', tone: 'tertiary' },
  event_reminder: { icon: 'calendar-outline', tone: 'info' },
  call_assigned: { icon: 'call-outline', tone: 'info' },
  lost_report_match: { icon: 'search-outline', tone: 'tertiary' },
  low_stock: { icon: 'cube-outline', tone: 'warning' },
  feed_failed: { icon: 'globe-outline', tone: 'danger' },
  delivery_failed: { icon: 'mail-outline', tone: 'danger' },
};

/** A ListRow that opens the notification's record and marks the notification as read. */
export function NotificationRow({
  notification,
  ...rowProps
}: { notification: InboxNotification } & Partial<ListRowProps>) {
  const { id, kind, title, body, link, isRead } = notification;
  const queryClient = useQueryClient();
  const openRecord = useOpenRecord();
  // Not `useSave`: opening a cached record while offline must not report a failed save.
  const { mutate: markRead } = useMutation({
    ...markNotificationReadMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  function openNotification() {
    if (!isRead) markRead({ path: { id } });
    if (link) openRecord(link);
  }

  return (
    <ListRow
      title={title}
      subtitle={body}
      leading={<IconTile icon={KIND_STYLES[kind].icon} tone={isRead ? 'neutral' : KIND_STYLES[kind].tone} />}
      onPress={openNotification}
      {...rowProps}
    />
  );
}

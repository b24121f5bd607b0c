import { t } from '@/i18n';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/format';
import type { Reminder } from '@/services/api';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { formatLeadTime } from './reminder-form';
import { UnconfiguredChannelBanners } from './UnconfiguredChannelBanners';

const STATUS_TONES = { scheduled: 'info', sent: 'success', inactive: 'neutral' } as const;

function ScheduleRow({ reminder: { remindMinutes, reminderDueAt, reminderStatus } }: { reminder: Reminder }) {
  const { formatDateTime } = useFormat();
  if (remindMinutes === null || !reminderDueAt || !reminderStatus) {
    return (
      <ListRow
        title={t('reminders.noneTitle')}
        subtitle={t('reminders.noneMessage')}
        leading={<IconTile icon="notifications-off-outline" tone="neutral" />}
      />
    );
  }
  const duration = formatLeadTime(remindMinutes);
  return (
    <ListRow
      title={remindMinutes === 0 ? duration : t('reminders.before', { duration })}
      subtitle={formatDateTime(reminderDueAt)}
      leading={<IconTile icon="notifications-outline" tone="warning" />}
      trailing={<Badge label={t(`reminders.status.${reminderStatus}`)} tone={STATUS_TONES[reminderStatus]} />}
    />
  );
}

/** Shows when a reminder goes out and how it reaches each recipient. */
export function ReminderSection({ reminder, onEdit }: { reminder: Reminder; onEdit?: () => void }) {
  const actionProps =
    reminder.remindMinutes === null
      ? { icon: 'add' as const, label: t('common.add'), accessibilityLabel: t('reminders.add') }
      : { label: t('common.edit'), accessibilityLabel: t('reminders.edit') };

  return (
    <Section title={t('reminders.title')} action={onEdit && { ...actionProps, onPress: onEdit }}>
      <ListGroup>
        <ScheduleRow reminder={reminder} />
        {reminder.recipients.map(({ id, name, channels }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(
              t('reminders.inbox'),
              ...channels.map((channel) => t(`messages.channel.${channel}`)),
            )}
            leading={<Avatar name={name} size={40} />}
          />
        ))}
      </ListGroup>
      <UnconfiguredChannelBanners channels={reminder.channels} />
    </Section>
  );
}

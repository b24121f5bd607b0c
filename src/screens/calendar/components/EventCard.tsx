import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { formatEntryPeriod } from '@/components/shared/calendar/entry-text';
import { Card } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/lib/format';
import type { CalendarEvent } from '@/services/api';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} />
      <AppText selectable className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function EventCard({ event }: { event: CalendarEvent }) {
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const { date } = format.toLocalDateTime(event.startsAt);
  const isCancelled = event.status === 'cancelled';
  const tone = isCancelled ? 'neutral' : 'tertiary';

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        {!hasLargeText && (
          <View
            aria-hidden
            className={clsx(
              'min-w-16 items-center rounded-field px-3 py-2',
              isCancelled ? 'bg-neutral-tint' : 'bg-tertiary-tint',
            )}
          >
            <AppText variant="label" color={tone}>
              {formatDate(date, 'month')}
            </AppText>
            <AppText variant="title" color={tone}>
              {Number(date.slice(8))}
            </AppText>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="figure">
            {event.title}
          </AppText>
          <AppText color="textMuted">{formatDate(date, 'weekday')}</AppText>
        </View>
      </View>
      <View className="gap-3 border-t border-border pt-3.5">
        <DetailLine icon="time-outline" text={formatEntryPeriod(format, event, date)} />
        <DetailLine icon="location-outline" text={event.location} />
        <DetailLine icon="document-text-outline" text={event.notes} />
      </View>
    </Card>
  );
}

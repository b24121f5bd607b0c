import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { CalendarEntry } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ENTRY_TONES, formatEntryPeriod, formatEntryTitle } from './entry-text';

export function EntryIndicator({ entry }: { entry: CalendarEntry }) {
  if (entry.isCancelled) return <Badge label={t('calendar.cancelled')} />;
  if (!entry.hasReminder) return null;
  return (
    <View accessible role="img" aria-label={t('calendar.hasReminder')}>
      <Icon name="notifications-outline" size={18} />
    </View>
  );
}

interface CalendarEntryRowProps {
  entry: CalendarEntry;
  /** The date that the surrounding list shows. Defaults to today. */
  impliedDate?: string;
  onPress: () => void;
}

export function CalendarEntryRow({ entry, impliedDate, onPress }: CalendarEntryRowProps) {
  const format = useFormat();
  const eventTone = entry.isCancelled ? 'neutral' : ENTRY_TONES.event;
  return (
    <ListRow
      title={formatEntryTitle(entry)}
      subtitle={joinDetails(
        formatEntryPeriod(format, entry, impliedDate ?? format.getToday()),
        entry.location,
      )}
      leading={
        entry.animal ? (
          <AnimalPhoto animal={entry.animal} />
        ) : (
          <IconTile icon="calendar-outline" tone={eventTone} size={44} />
        )
      }
      trailing={<EntryIndicator entry={entry} />}
      onPress={onPress}
    />
  );
}

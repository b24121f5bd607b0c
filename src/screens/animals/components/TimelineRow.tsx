import { IconTile, type TonedIcon } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { AppText } from '@/components/shared/AppText';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/format';
import type { TimelineEntry } from '@/services/api';

const KIND_SYMBOLS: Record<TimelineEntry['kind'], TonedIcon> = {
  intake: { icon: 'enter-outline', tone: 'info' },
  status: { icon: 'flag-outline', tone: 'success' },
  kennel: { icon: 'grid-outline', tone: 'neutral' },
  hold: { icon: 'time-outline', tone: 'warning' },
  task: { icon: 'checkbox-outline', tone: 'info' },
  care: { icon: 'sunny-outline', tone: 'warning' },
  medication: { icon: 'medical-outline', tone: 'tertiary' },
  medical: { icon: 'medkit-outline', tone: 'danger' },
  licence: { icon: 'ribbon-outline', tone: 'info' },
  lost_report: { icon: 'search-outline', tone: 'tertiary' },
  outcome: { icon: 'heart-outline', tone: 'success' },
  end_of_life: { icon: 'leaf-outline', tone: 'neutral' },
  case: { icon: 'shield-outline', tone: 'info' },
  money: { icon: 'wallet-outline', tone: 'success' },
  file: { icon: 'document-outline', tone: 'neutral' },
};

export function TimelineRow({ entry, onPress }: { entry: TimelineEntry; onPress?: () => void }) {
  const { formatRelativeDate } = useFormat();
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.detail}
      leading={<IconTile {...KIND_SYMBOLS[entry.kind]} />}
      onPress={onPress}
    >
      <AppText variant="caption" color="textMuted">
        {joinDetails(formatRelativeDate(entry.date), entry.userName)}
      </AppText>
    </ListRow>
  );
}

import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { CARE_ICONS } from '@/components/shared/care/care-icons';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { CareEntry, CareKind } from '@/services/api';
import type { Tone } from '@/theme/colors';

const KIND_TONES: Record<CareKind, Tone> = {
  fed: 'success',
  cleaned: 'success',
  walked: 'success',
  note: 'info',
  concern: 'danger',
};
const ROW_CLASS = 'min-h-11 flex-row gap-3 py-1.5';

interface CareLogProps {
  /** Latest first. */
  entries: CareEntry[];
  /** Omitted for a user who cannot edit entries. */
  onSelect?: (entry: CareEntry) => void;
}

function CareLogRow({ entry, onSelect }: { entry: CareEntry } & Pick<CareLogProps, 'onSelect'>) {
  const format = useFormat();
  const content = (
    <>
      <IconTile icon={CARE_ICONS[entry.kind]} tone={KIND_TONES[entry.kind]} size={32} />
      <View className="flex-1">
        <View className="min-h-8 flex-row flex-wrap content-center items-center justify-between gap-x-3">
          <AppText weight="semibold">{t(`care.kind.${entry.kind}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(entry.userName, format.formatTime(entry.createdAt))}
          </AppText>
        </View>
        {entry.notes ? <AppText>{entry.notes}</AppText> : null}
      </View>
    </>
  );
  if (!onSelect) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onSelect(entry)} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

/** Care entries grouped by day. */
export function CareLog({ entries, onSelect }: CareLogProps) {
  const format = useFormat();
  const entriesByDate = new Map<string, CareEntry[]>();
  for (const entry of entries) {
    const { date } = format.toLocalDateTime(entry.createdAt);
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return (
    <ListGroup>
      {[...entriesByDate].map(([date, dayEntries]) => (
        <View key={date} className="pb-2 pt-3">
          <AppText variant="label" color="textMuted" className="mb-0.5">
            {format.formatRelativeDate(date)}
          </AppText>
          {dayEntries.map((entry) => (
            <CareLogRow key={entry.id} entry={entry} onSelect={onSelect} />
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

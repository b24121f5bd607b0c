import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Badge } from '@/components/shared/Badge';
import { IconTile, type TonedIcon } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { PersonRecord, PersonRecordKind, PersonRecordStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';

/** For the kinds of record that have no animal to show. */
const KIND_ICONS: Partial<Record<PersonRecordKind, TonedIcon>> = {
  lost_report: { icon: 'search-outline', tone: 'tertiary' },
  found_report: { icon: 'location-outline', tone: 'tertiary' },
  invoice: { icon: 'receipt-outline', tone: 'info' },
  case: { icon: 'shield-outline', tone: 'danger' },
  donation: { icon: 'gift-outline', tone: 'tertiary' },
};

const STATUS_TONES: Partial<Record<NonNullable<PersonRecordStatus>, Tone>> = {
  pending: 'warning',
  unpaid: 'warning',
  active: 'success',
  matched: 'success',
  paid: 'success',
  open: 'info',
  expired: 'danger',
};

export function PersonRecordRow({ record, onPress }: { record: PersonRecord; onPress: () => void }) {
  const { formatMoney, formatRelativeDate } = useFormat();
  const { kind, outcomeType, animal, label, amountCents, status } = record;
  const kindLabel = outcomeType ? t(`labels.outcomeType.${outcomeType}`) : t(`people.recordKinds.${kind}`);
  return (
    <ListRow
      title={animal?.displayName ?? joinDetails(kindLabel, amountCents !== null && formatMoney(amountCents))}
      subtitle={joinDetails(animal && kindLabel, label, formatRelativeDate(record.date))}
      leading={
        animal ? (
          <AnimalPhoto animal={animal} />
        ) : (
          <IconTile icon="document-outline" {...KIND_ICONS[kind]} size={44} />
        )
      }
      trailing={status && <Badge label={t(`people.recordStatuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}

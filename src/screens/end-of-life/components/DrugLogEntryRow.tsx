import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { formatNameWithId } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatClockTime, formatDate, joinDetails } from '@/lib/format';
import type { DrugLogEntry, DrugLogEntryKind } from '@/services/api';
import { formatDrugUse, formatQuantity } from '../drug-quantities';

const KIND_ICONS: Record<DrugLogEntryKind, IconName> = {
  received: 'download-outline',
  administered: 'water-outline',
  wasted: 'trash-outline',
  count: 'checkmark-done-outline',
  correction: 'create-outline',
};

export function DrugLogEntryRow({ entry, unit }: { entry: DrugLogEntry; unit: string }) {
  const { hasLargeText } = useLayout();
  const { kind, date, time, animal, quantityChange, balance } = entry;
  const rowProps = {
    subtitle: joinDetails(formatDate(date), time && formatClockTime(time)),
    trailing: (
      <View className={hasLargeText ? undefined : 'items-end'}>
        {quantityChange !== 0 && (
          <AppText variant="rowTitle">
            {(quantityChange > 0 ? '+' : '−') + formatQuantity(Math.abs(quantityChange), unit)}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {t('endOfLife.drugLog.balance', { quantity: formatQuantity(balance, unit) })}
        </AppText>
      </View>
    ),
  };

  return (
    <>
      {animal ? (
        <AnimalLinkRow {...rowProps} animal={animal} title={formatNameWithId(animal)} />
      ) : (
        <ListRow
          {...rowProps}
          title={t(`endOfLife.drugLog.kinds.${kind}`)}
          leading={<IconTile icon={KIND_ICONS[kind]} tone="neutral" size={44} />}
        />
      )}
      <AppText variant="caption" color="textMuted" className="-mt-3 pb-3 pl-14">
        {joinDetails(entry.handledBy, formatDrugUse(entry, unit), entry.notes)}
      </AppText>
    </>
  );
}

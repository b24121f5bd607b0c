import { Banner } from '@/components/shared/Banner';
import { HealthRecordCard } from '@/components/shared/care/HealthRecordCard';
import { DetailRow } from '@/components/shared/DetailRow';
import { IconTile } from '@/components/shared/IconTile';
import { formatQuantity } from '@/components/shared/inventory/stock-display';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatClockTime, formatDate, joinDetails } from '@/lib/format';
import type { Medication } from '@/services/api';
import { describeFrequency } from '../dose-frequency';
import { MedicationBadge } from './MedicationBadge';

interface MedicationSummaryProps {
  medication: Medication;
  onOpenItem: (itemId: string) => void;
}

export function MedicationSummary({ medication, onOpenItem }: MedicationSummaryProps) {
  const format = useFormat();
  const { startDate, firstDoseTime, endDate, instructions, stoppedAt, replacedAt, stockUse } = medication;
  return (
    <>
      <HealthRecordCard
        icon="medical"
        tone="tertiary"
        kindLabel={t('medications.medication')}
        badge={<MedicationBadge medication={medication} />}
        title={medication.drug}
        subtitle={joinDetails(medication.dose, describeFrequency(medication.everyHours))}
        animal={medication.animal}
      />
      {stoppedAt ? (
        <Banner
          tone="neutral"
          icon="stop-circle-outline"
          title={t('medications.stoppedNotice', { time: format.formatDateTime(stoppedAt) })}
          message={medication.stopReason || t('medications.stoppedWithStay')}
        />
      ) : null}
      {replacedAt ? (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={t('medications.replacedNotice', { time: format.formatDateTime(replacedAt) })}
        />
      ) : null}
      <ListGroup>
        <DetailRow
          label={t('medications.firstDose')}
          value={joinDetails(formatDate(startDate), formatClockTime(firstDoseTime))}
        />
        <DetailRow
          label={t('medications.form.endDate')}
          value={endDate ? formatDate(endDate) : t('medications.noEndDate')}
        />
        {instructions ? <DetailRow label={t('medications.form.instructions')} value={instructions} /> : null}
        {stockUse && (
          <ListRow
            title={stockUse.name}
            subtitle={t('medications.stockUse', {
              quantity: formatQuantity(stockUse.quantityPerDose, stockUse.unit),
            })}
            leading={<IconTile icon="cube-outline" tone="warning" />}
            onPress={() => onOpenItem(stockUse.itemId)}
          />
        )}
      </ListGroup>
    </>
  );
}

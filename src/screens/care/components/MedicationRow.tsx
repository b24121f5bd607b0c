import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Medication } from '@/services/api';
import { describeFrequency } from '../dose-frequency';
import { MedicationBadge } from './MedicationBadge';

export function MedicationRow({ medication, onPress }: { medication: Medication; onPress: () => void }) {
  const format = useFormat();
  const { drug, dose, everyHours, nextDueAt, isOverdue } = medication;
  return (
    <ListRow
      title={drug}
      subtitle={joinDetails(dose, describeFrequency(everyHours))}
      leading={<IconTile icon="medical" tone={nextDueAt ? 'tertiary' : 'neutral'} />}
      badge={<MedicationBadge medication={medication} />}
      onPress={onPress}
    >
      {nextDueAt ? (
        <AppText variant="caption" color={isOverdue ? 'danger' : 'textMuted'}>
          {t(isOverdue ? 'medications.dueSince' : 'medications.nextDose', {
            time: format.formatDateTime(nextDueAt),
          })}
        </AppText>
      ) : null}
    </ListRow>
  );
}

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { Vaccination, VaccinationStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { MEDICAL_ICONS } from '../medical-icons';

const STATUS_TONES: Record<VaccinationStatus, Tone> = {
  overdue: 'danger',
  due_soon: 'warning',
  current: 'success',
  complete: 'success',
  superseded: 'neutral',
};

export function VaccinationRow({ vaccination, onPress }: { vaccination: Vaccination; onPress?: () => void }) {
  const { product, date, lot, givenBy, nextDueDate, status } = vaccination;
  const tone = STATUS_TONES[status];
  return (
    <ListRow
      title={product}
      subtitle={joinDetails(formatDate(date), givenBy, lot && t('medical.vaccinations.lotValue', { lot }))}
      leading={<IconTile icon={MEDICAL_ICONS.vaccination.icon} tone={tone} />}
      onPress={onPress}
    >
      {nextDueDate && status !== 'superseded' ? (
        <AppText variant="caption" weight="semibold" color={tone}>
          {t(status === 'overdue' ? 'medical.vaccinations.overdueSince' : 'medical.vaccinations.dueOn', {
            date: formatDate(nextDueDate),
          })}
        </AppText>
      ) : null}
    </ListRow>
  );
}

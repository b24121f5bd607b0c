import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { VetVisit, VetVisitStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { MEDICAL_ICONS } from '../medical-icons';

const STATUS_TONES: Record<VetVisitStatus, Tone> = {
  planned: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

export function VetVisitBadge({ status }: { status: VetVisitStatus }) {
  return <Badge tone={STATUS_TONES[status]} label={t(`medical.visits.status.${status}`)} />;
}

interface VetVisitRowProps {
  visit: VetVisit;
  /** Shows the animal in place of the status, for the shelter's list of visits that have one status. */
  showsAnimal?: boolean;
  onPress: () => void;
}

export function VetVisitRow({ visit, showsAnimal = false, onPress }: VetVisitRowProps) {
  const format = useFormat();
  const { animal, reason, startsAt, vetOffice, status, costCents } = visit;
  const statusBadge = showsAnimal ? undefined : <VetVisitBadge status={status} />;
  return (
    <ListRow
      title={reason}
      subtitle={`${joinDetails(showsAnimal && animal.displayName, format.formatDateTime(startsAt))}\n${vetOffice?.name ?? t('medical.visits.atShelter')}`}
      leading={
        showsAnimal ? <AnimalPhoto animal={animal} size={52} /> : <IconTile {...MEDICAL_ICONS.vet_visit} />
      }
      trailing={
        status === 'completed' && costCents > 0 ? (
          <AppText weight="semibold">{format.formatMoney(costCents)}</AppText>
        ) : (
          statusBadge
        )
      }
      onPress={onPress}
    />
  );
}

import { Badge } from '@/components/shared/Badge';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { CaseSummary } from '@/services/api';
import { getLocationLabel } from '../incident-display';
import { IncidentCard } from './IncidentCard';

export function CaseCard({ officerCase, onPress }: { officerCase: CaseSummary; onPress: () => void }) {
  const { formatRelativeDate } = useFormat();
  const { type, status, resolution, animalCount, offenderCount } = officerCase;
  const tone = status === 'open' ? 'info' : 'neutral';
  return (
    <IncidentCard
      type={type}
      tone={tone}
      title={officerCase.title}
      timeLabel={formatRelativeDate(officerCase.openedDate)}
      subtitle={getLocationLabel(officerCase) || t(`officer.types.${type}`)}
      description={joinDetails(officerCase.number, officerCase.officer?.name ?? t('officer.unassigned'))}
      onPress={onPress}
    >
      <Badge
        label={resolution ? t(`cases.resolutions.${resolution}`) : t(`cases.statuses.${status}`)}
        tone={tone}
      />
      {animalCount > 0 && <Badge icon="paw" label={t('cases.animalCount', { count: animalCount })} />}
      {offenderCount > 0 && (
        <Badge icon="person" label={t('cases.offenderCount', { count: offenderCount })} />
      )}
    </IncidentCard>
  );
}

import { useState } from 'react';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary, type QueryState } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  matchLostReportMutation,
  type AnimalMatch,
  type LostReportMatches,
  type MatchStrength,
  type ReportMatch,
} from '@/services/api';
import { AnimalMatchCard, ReportMatchCard } from '../components/MatchCards';

const STRENGTH_ORDER: MatchStrength[] = ['microchip', 'strong', 'possible'];

interface LikelyMatchesSectionProps {
  reportId: string;
  query: QueryState<LostReportMatches>;
  onUndoMatch: () => void;
}

function mergeByStrength({ animals, reports }: LostReportMatches): (AnimalMatch | ReportMatch)[] {
  return STRENGTH_ORDER.flatMap((strength) =>
    [...animals, ...reports].filter((match) => match.strength === strength),
  );
}

export function LikelyMatchesSection({ reportId, query, onUndoMatch }: LikelyMatchesSectionProps) {
  const navigation = useAppNavigation();
  const canMatch = usePermissions().canWrite('lostReports:write');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { save, pendingVariables } = useSave(matchLostReportMutation(), {
    successMessage: ({ matchedAnimal }) => t('lostReports.matchedTo', { name: matchedAnimal?.displayName }),
    onUndo: onUndoMatch,
  });

  function matchAnimal({ id: animalId }: { id: string }) {
    setIsPickerOpen(false);
    void save({ path: { id: reportId }, body: { animalId } });
  }

  function renderMatch(match: AnimalMatch | ReportMatch) {
    if ('report' in match) {
      const lostReportId = match.report.id;
      return (
        <ReportMatchCard
          key={lostReportId}
          match={match}
          onOpen={() => navigation.push('LostReport', { lostReportId })}
        />
      );
    }
    const animalId = match.animal.id;
    return (
      <AnimalMatchCard
        key={animalId}
        match={match}
        isSaving={pendingVariables?.body.animalId === animalId}
        onOpen={() => navigation.push('Animal', { animalId })}
        onMatch={canMatch ? () => matchAnimal(match.animal) : undefined}
      />
    );
  }

  return (
    <Section
      title={t('lostReports.likelyMatches')}
      action={
        canMatch ? { label: t('lostReports.chooseAnimal'), onPress: () => setIsPickerOpen(true) } : undefined
      }
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(matches) =>
          matches.animals.length + matches.reports.length > 0 ? (
            mergeByStrength(matches).map(renderMatch)
          ) : (
            <EmptyState
              isCompact
              icon="notifications-outline"
              tone="tertiary"
              title={t('lostReports.noMatchesTitle')}
              message={t('lostReports.noMatchesMessage')}
            />
          )
        }
      </QueryBoundary>
      {isPickerOpen && (
        <AnimalPickerSheet
          title={t('lostReports.chooseAnimal')}
          filter={{ scope: 'current' }}
          onSelect={matchAnimal}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

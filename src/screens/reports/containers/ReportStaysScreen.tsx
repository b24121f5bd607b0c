import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Badge } from '@/components/shared/Badge';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import { listReportStaysInfiniteOptions, type ReportStay } from '@/services/api';
import type { StaySelection } from '../report-filters';

function getTitle({ measure, intakeType, outcomeType, sacCategory }: StaySelection): string {
  if (sacCategory) return t(`reports.sac.categories.${sacCategory}`);
  if (outcomeType) return t(`reports.outcomeTypes.${outcomeType}`);
  return joinDetails(
    t(`reports.stays.measures.${measure}`),
    intakeType && t(`labels.intakeType.${intakeType}`),
  );
}

function describeStay({ intakeType, intakeDate, outcomeType, outcomeDate }: ReportStay): string {
  return [
    joinDetails(t(`labels.intakeType.${intakeType}`), formatDate(intakeDate)),
    outcomeType && outcomeDate
      ? joinDetails(t(`labels.outcomeType.${outcomeType}`), formatDate(outcomeDate))
      : t('reports.stays.stillInCare'),
  ].join('\n');
}

export function ReportStaysScreen() {
  const filters = useRouteParams<'ReportStays'>();
  const query = usePagedQuery(listReportStaysInfiniteOptions({ query: filters }));
  const { species, ageGroup } = filters;

  return (
    <ScreenScaffold
      title={getTitle(filters)}
      subtitle={joinDetails(
        formatDateRange(filters),
        species && t(`labels.species.${species}`),
        ageGroup && t(`reports.sac.columns.${ageGroup}`),
      )}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        renderItem={(stay) => (
          <ListGroup>
            <AnimalLinkRow
              animal={stay.animal}
              subtitle={describeStay(stay)}
              trailing={
                <Badge
                  label={t('common.elapsedDays', { count: stay.stayDays })}
                  tone={stay.outcomeDate ? 'neutral' : 'info'}
                />
              }
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            isCompact
            tone="neutral"
            title={t('reports.stays.emptyTitle')}
            message={t('reports.stays.emptyMessage')}
          />
        }
      />
    </ScreenScaffold>
  );
}

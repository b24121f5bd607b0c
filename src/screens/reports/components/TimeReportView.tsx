import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Badge } from '@/components/shared/Badge';
import { BreakdownBars } from '@/components/shared/charts/BreakdownBars';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { TimeReport } from '@/services/api';
import { formatDays } from '../report-format';
import { RateCard } from './RateCard';

export function TimeReportView({ report }: { report: TimeReport }) {
  const { steps, longestStays, completedTaskCount, onTimeTaskCount } = report;
  const longestStepDays = Math.max(...steps.map((step) => step.averageDays));
  return (
    <SplitColumns
      first={
        <>
          <ChartCard
            title={t('reports.time.steps')}
            subtitle={t(steps.length > 0 ? 'reports.time.stepsNote' : 'reports.time.noSteps')}
          >
            <BreakdownBars
              formatValue={formatDays}
              rows={steps.map(({ id, name, averageDays }) => ({
                key: id,
                label: name,
                value: averageDays,
                color: averageDays === longestStepDays ? 'accent' : 'primary',
              }))}
            />
          </ChartCard>
          <RateCard
            title={t('reports.time.tasksOnTime')}
            rate={report.onTimeRate}
            detail={
              completedTaskCount > 0
                ? t('reports.time.onTimeTasks', { onTimeCount: onTimeTaskCount, count: completedTaskCount })
                : t('reports.time.noTasks')
            }
          />
        </>
      }
      second={
        <Section title={t('reports.time.longestStays')}>
          {longestStays.length === 0 ? (
            <EmptyState
              isCompact
              title={t('reports.time.noAnimalsTitle')}
              message={t('reports.time.noAnimalsMessage')}
            />
          ) : (
            <ListGroup>
              {longestStays.map(({ id, animal, intakeDate, stayDays }) => (
                <AnimalLinkRow
                  key={id}
                  animal={animal}
                  subtitle={joinDetails(
                    t(`labels.species.${animal.species}`),
                    t('reports.time.since', { date: formatDate(intakeDate) }),
                  )}
                  trailing={<Badge label={formatDays(stayDays)} tone="warning" />}
                />
              ))}
            </ListGroup>
          )}
        </Section>
      }
    />
  );
}

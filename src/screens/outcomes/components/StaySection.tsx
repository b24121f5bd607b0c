import type { ReactNode } from 'react';
import { Badge } from '@/components/shared/Badge';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import { OUTCOME_SYMBOLS } from '@/lib/outcome-types';
import type { OutcomeSummary, StayWithOutcomes } from '@/services/api';
import { OutcomeStatusBadge } from './OutcomeStatusBadge';

interface StaySectionProps {
  stay: StayWithOutcomes;
  onOpenOutcome: (outcomeId: string) => void;
  /** Shown below the stay while it is open. */
  openStayAction: ReactNode;
}

function describeOutcome({ date, endDate, person, voidReason }: OutcomeSummary): string {
  const dates = endDate ? formatDateRange({ startDate: date, endDate }) : formatDate(date);
  return joinDetails(dates, person?.name, voidReason);
}

export function StaySection({ stay, onOpenOutcome, openStayAction }: StaySectionProps) {
  const isOpen = !stay.outcomeDate && !stay.voidedAt;
  return (
    <Section
      title={
        isOpen
          ? t('outcomes.history.currentStay')
          : t('outcomes.history.pastStay', { month: formatDate(stay.intakeDate, 'monthYear') })
      }
      note={stay.voidedAt ? undefined : t('common.elapsedDays', { count: stay.dayCount })}
    >
      <ListGroup>
        {stay.outcomes.map((outcome) => (
          <ListRow
            key={outcome.id}
            title={t(`labels.outcomeType.${outcome.type}`)}
            subtitle={describeOutcome(outcome)}
            leading={<IconTile {...OUTCOME_SYMBOLS[outcome.type]} />}
            trailing={
              outcome.status !== 'completed' || outcome.isActiveFoster ? (
                <OutcomeStatusBadge outcome={outcome} />
              ) : undefined
            }
            onPress={() => onOpenOutcome(outcome.id)}
          />
        ))}
        <ListRow
          title={t('outcomes.history.intake', { type: t(`labels.intakeType.${stay.intakeType}`) })}
          subtitle={joinDetails(
            formatDate(stay.intakeDate),
            stay.sourcePerson?.name,
            stay.foundLocation,
            stay.voidReason,
          )}
          leading={<IconTile icon="enter-outline" tone="info" />}
          trailing={stay.voidedAt ? <Badge label={t('outcomes.status.voided')} tone="danger" /> : undefined}
        />
      </ListGroup>
      {isOpen && openStayAction}
    </Section>
  );
}

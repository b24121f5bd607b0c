import { Badge } from '@/components/shared/Badge';
import { DetailRow } from '@/components/shared/DetailRow';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import type { Stay } from '@/services/api';

function formatPeriod({ intakeDate, outcomeDate, voidedAt, dayCount }: Stay): string {
  const startDate = formatDate(intakeDate);
  if (voidedAt) return startDate;
  if (!outcomeDate) return t('animals.detail.stayOpen', { date: startDate });
  return joinDetails(
    formatDateRange({ startDate: intakeDate, endDate: outcomeDate }),
    t('common.elapsedDays', { count: dayCount }),
  );
}

export function StayCard({ stay, onEdit }: { stay: Stay; onEdit?: () => void }) {
  return (
    <ListGroup>
      <ListRow
        title={t(`labels.intakeType.${stay.intakeType}`)}
        subtitle={formatPeriod(stay)}
        leading={
          <IconTile
            icon="enter-outline"
            tone={stay.outcomeDate || stay.voidedAt ? 'neutral' : 'info'}
            size={44}
          />
        }
        trailing={stay.voidedAt ? <Badge label={t('animals.detail.stayVoided')} /> : null}
        control={
          onEdit && (
            <IconButton
              icon="create-outline"
              label={t('animals.detail.editStayOf', { date: formatDate(stay.intakeDate) })}
              onPress={onEdit}
            />
          )
        }
      />
      {stay.sourcePerson && (
        <PersonLinkRow person={stay.sourcePerson} subtitle={t('animals.detail.sourcePerson')} />
      )}
      {stay.foundLocation ? (
        <DetailRow label={t('animals.fields.foundLocation')} value={stay.foundLocation} />
      ) : null}
      {stay.outcomeType && (
        <DetailRow label={t('animals.detail.outcome')} value={t(`labels.outcomeType.${stay.outcomeType}`)} />
      )}
      {stay.voidReason ? <DetailRow label={t('common.reason')} value={stay.voidReason} /> : null}
    </ListGroup>
  );
}

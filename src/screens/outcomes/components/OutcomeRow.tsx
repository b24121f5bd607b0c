import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { getSecondaryId } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { OUTCOME_SYMBOLS } from '@/lib/outcome-types';
import type { OutcomeSummary } from '@/services/api';

export function OutcomeRow({ outcome, onPress }: { outcome: OutcomeSummary; onPress: () => void }) {
  const { formatRelativeDate } = useFormat();
  const { animal, type, date, isActiveFoster } = outcome;
  const description = isActiveFoster ? t('outcomes.since', { date: formatDate(date) }) : outcome.person?.name;
  const badgeLabel = isActiveFoster
    ? t('common.elapsedDays', { count: outcome.fosterDayCount ?? 0 })
    : t(`labels.outcomeType.${type}`);
  return (
    <ListRow
      title={animal.displayName}
      leading={<AnimalPhoto animal={animal} size={60} />}
      trailing={
        <Badge
          label={badgeLabel}
          tone={outcome.status === 'voided' ? 'neutral' : OUTCOME_SYMBOLS[type].tone}
        />
      }
      onPress={onPress}
    >
      {description ? <AppText numberOfLines={2}>{description}</AppText> : null}
      <AppText variant="caption" color="textMuted">
        {joinDetails(
          getSecondaryId(animal),
          isActiveFoster ? outcome.isKeptListed && t('outcomes.listed') : formatRelativeDate(date),
        )}
      </AppText>
    </ListRow>
  );
}

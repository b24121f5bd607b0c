import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { OUTCOME_SYMBOLS } from '@/lib/outcome-types';
import { getOutcomeHistoryOptions } from '@/services/api';
import { EndFosterSheet } from './EndFosterSheet';

/** Shows the animal's unsigned contract, its foster home, or who took it when its latest stay closed. */
export function AnimalPlacementCard({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [isEndingFoster, setIsEndingFoster] = useState(false);
  const { data: history } = useApiQuery(getOutcomeHistoryOptions({ path: { id: animalId } }));
  const outcomes = history?.stays.flatMap((stay) => stay.outcomes) ?? [];
  const pending = outcomes.find((outcome) => outcome.status === 'pending');
  const foster = outcomes.find((outcome) => outcome.isActiveFoster);
  const latestStay = history?.stays.find((stay) => !stay.voidedAt);
  const departure = latestStay?.outcomes.find(
    ({ type, status, person }) => type === latestStay.outcomeType && status === 'completed' && person,
  );
  if (!pending && !foster && !departure) return null;

  return (
    <>
      <ListGroup>
        {pending && (
          <ListRow
            title={t('outcomes.detail.waitingTitle')}
            subtitle={joinDetails(t(`labels.outcomeType.${pending.type}`), pending.person?.name)}
            leading={<IconTile icon="create-outline" tone="warning" />}
            onPress={() => navigation.navigate('Outcome', { outcomeId: pending.id })}
          />
        )}
        {foster && (
          <ListRow
            title={t('outcomes.foster.with', { name: foster.person?.name })}
            subtitle={joinDetails(
              t('common.elapsedDays', { count: foster.fosterDayCount ?? 0 }),
              foster.isKeptListed && t('outcomes.listed'),
            )}
            leading={<IconTile {...OUTCOME_SYMBOLS.foster} />}
            onPress={() => navigation.navigate('Outcome', { outcomeId: foster.id })}
            control={
              canWrite('placements:write') && (
                <Button
                  label={t('outcomes.foster.end')}
                  variant="secondary"
                  size="small"
                  onPress={() => setIsEndingFoster(true)}
                />
              )
            }
          />
        )}
        {departure && (
          <ListRow
            title={departure.person?.name ?? ''}
            subtitle={joinDetails(t(`labels.outcomeType.${departure.type}`), formatDate(departure.date))}
            leading={<IconTile {...OUTCOME_SYMBOLS[departure.type]} />}
            onPress={() => navigation.navigate('Outcome', { outcomeId: departure.id })}
          />
        )}
      </ListGroup>
      {foster && isEndingFoster && (
        <EndFosterSheet foster={foster} onClose={() => setIsEndingFoster(false)} />
      )}
    </>
  );
}

import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import { countCoveredAnimals, formatCheckIns, formatCoveredAnimals } from '../outcome-text';
import type { ContractProps } from './ContractCard';
import { TextLink } from './TextLink';

/** Lists the effects of a signature. */
export function CompletionSummary({
  outcome,
  contract,
  onOpenContract,
}: ContractProps & { onOpenContract: () => void }) {
  const { vacatedKennel, checkInDayOffsets } = outcome;
  const isAdoption = contract.type === 'adoption';
  return (
    <ListGroup>
      <ListRow
        title={t('signing.completion.contractSigned')}
        subtitle={t('signing.completion.savedInFiles', {
          name: formatCoveredAnimals(outcome),
          count: countCoveredAnimals(outcome),
        })}
        leading={<IconTile icon="document-text-outline" />}
        control={
          <TextLink
            label={t('common.open')}
            accessibilityLabel={t('outcomes.detail.openContract')}
            onPress={onOpenContract}
          />
        }
      />
      {contract.emailedTo ? (
        <ListRow
          title={t(isAdoption ? 'signing.completion.packQueued' : 'signing.completion.copyQueued')}
          subtitle={isAdoption ? t('signing.completion.packContents') : contract.emailedTo}
          leading={<IconTile icon="mail-outline" />}
        />
      ) : null}
      {vacatedKennel && (
        <ListRow
          title={t(
            vacatedKennel.needsCleaning
              ? 'signing.completion.kennelFree'
              : 'signing.completion.kennelSpaceFree',
            { code: vacatedKennel.code },
          )}
          subtitle={vacatedKennel.needsCleaning ? t('signing.completion.cleaningTaskAdded') : undefined}
          leading={<IconTile icon="grid-outline" />}
        />
      )}
      {outcome.isActiveFoster && (
        <ListRow
          title={t('signing.completion.careContinues')}
          subtitle={t('signing.completion.careContinuesMessage')}
          leading={<IconTile icon="medkit-outline" />}
        />
      )}
      {outcome.isActiveFoster && outcome.isKeptListed && (
        <ListRow
          title={t('outcomes.listed')}
          subtitle={t('outcomes.form.keepListedHint')}
          leading={<IconTile icon="globe-outline" />}
        />
      )}
      {checkInDayOffsets.length > 0 && (
        <ListRow
          title={t('signing.completion.checkIns')}
          subtitle={formatCheckIns(checkInDayOffsets)}
          leading={<IconTile icon="calendar-outline" />}
        />
      )}
    </ListGroup>
  );
}

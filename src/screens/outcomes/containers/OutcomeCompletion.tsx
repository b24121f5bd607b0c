import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { CelebrationHeader } from '../components/CelebrationHeader';
import type { ContractProps } from '../components/ContractCard';
import { TextLink } from '../components/TextLink';
import { countCoveredAnimals, formatCheckIns, formatCoveredAnimals } from '../outcome-text';
import { useContractDownload } from '../useContractDownload';
import { OutcomePaymentCard } from './OutcomePaymentCard';

export function OutcomeCompletion({ outcome, contract }: ContractProps) {
  const navigation = useAppNavigation();
  const { gutter } = useLayout();
  const { downloadContract, isDownloading } = useContractDownload(contract);
  const { vacatedKennel, checkInDayOffsets } = outcome;
  const isAdoption = contract.type === 'adoption';
  const animals = { name: formatCoveredAnimals(outcome), count: countCoveredAnimals(outcome) };

  return (
    <View className="flex-1 bg-background">
      <ScreenScrollView isRefreshable={false} isPadded={false}>
        <CelebrationHeader
          animal={outcome.animal}
          title={t(`signing.completion.title.${contract.type}`, animals)}
          subtitle={t(`signing.completion.subtitle.${contract.type}`, {
            count: outcome.stayDayCount,
            person: outcome.person?.name,
          })}
        />
        <View className="-mt-6 rounded-t-sheet bg-background pt-4">
          <View className="w-full max-w-[720px] gap-4 self-center" style={{ paddingHorizontal: gutter }}>
            {contract.invoiceId ? <OutcomePaymentCard invoiceId={contract.invoiceId} /> : null}
            <ListGroup>
              <ListRow
                title={t('signing.completion.contractSigned')}
                subtitle={t('signing.completion.savedInFiles', animals)}
                leading={<IconTile icon="document-text-outline" />}
                control={
                  <TextLink
                    label={t('common.open')}
                    accessibilityLabel={t('outcomes.detail.openContract')}
                    onPress={downloadContract}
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
                  subtitle={
                    vacatedKennel.needsCleaning ? t('signing.completion.cleaningTaskAdded') : undefined
                  }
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
          </View>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.share')}
          icon="share-outline"
          variant="secondary"
          isBusy={isDownloading}
          onPress={downloadContract}
        />
        <Button label={t('common.done')} isFlexible onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </View>
  );
}

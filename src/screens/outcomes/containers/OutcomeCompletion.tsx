import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { CelebrationHeader } from '../components/CelebrationHeader';
import { CompletionSummary } from '../components/CompletionSummary';
import type { ContractProps } from '../components/ContractCard';
import { countCoveredAnimals, formatCoveredAnimals } from '../outcome-text';
import { useContractDownload } from '../useContractDownload';
import type { SignerLock } from '../useSignerLock';
import { OutcomePaymentCard } from './OutcomePaymentCard';

export function OutcomeCompletion({ outcome, contract, lock }: ContractProps & { lock: SignerLock }) {
  const navigation = useAppNavigation();
  const { gutter } = useLayout();
  const { downloadContract, isDownloading } = useContractDownload(contract);
  // The share sheet lists the contacts and apps of the phone's owner.
  const shareContract = () => lock.runAsStaff(downloadContract);

  return (
    <View className="flex-1 bg-background">
      <ScreenScrollView isRefreshable={false} isPadded={false}>
        <CelebrationHeader
          animal={outcome.animal}
          title={t(`signing.completion.title.${contract.type}`, {
            name: formatCoveredAnimals(outcome),
            count: countCoveredAnimals(outcome),
          })}
          subtitle={t(`signing.completion.subtitle.${contract.type}`, {
            count: outcome.stayDayCount,
            person: outcome.person?.name,
          })}
        />
        <View className="-mt-6 rounded-t-sheet bg-background pt-4">
          <View className="w-full max-w-[720px] gap-4 self-center" style={{ paddingHorizontal: gutter }}>
            {lock.isLocked && (
              <Banner tone="info" icon="phone-portrait-outline" title={t('signing.handBack')} />
            )}
            {outcome.invoice && <OutcomePaymentCard invoice={outcome.invoice} runAction={lock.runAsStaff} />}
            <CompletionSummary outcome={outcome} contract={contract} onOpenContract={shareContract} />
          </View>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.share')}
          icon="share-outline"
          variant="secondary"
          isBusy={isDownloading}
          onPress={shareContract}
        />
        <Button label={t('common.done')} isFlexible onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </View>
  );
}

import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ContractText } from '@/components/shared/ContractText';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { Contract, Outcome } from '@/services/api';
import { countCoveredAnimals, formatContractSubject } from '../outcome-text';
import { TextLink } from './TextLink';

export interface ContractProps {
  outcome: Outcome;
  contract: Contract;
}

interface ContractCardProps extends ContractProps {
  excerptLineCount?: number;
  onExpand?: () => void;
}

/** Shows the whole contract, or with `onExpand` an excerpt. It links to no record, so a signer can hold it. */
export function ContractCard({ outcome, contract, excerptLineCount = 4, onExpand }: ContractCardProps) {
  const { formatMoney } = useFormat();
  return (
    <Card isPadded={false} className="px-3.5">
      <ListRow
        title={formatContractSubject(outcome, contract.type)}
        subtitle={joinDetails(
          countCoveredAnimals(outcome) === 1 && outcome.animal.shortId,
          formatDate(outcome.date),
        )}
        leading={<AnimalPhoto animal={outcome.animal} size={48} />}
        trailing={
          contract.totalCents > 0 && <AppText variant="heading">{formatMoney(contract.totalCents)}</AppText>
        }
      />
      {onExpand ? (
        <View className="border-t border-border">
          {excerptLineCount > 0 && (
            <AppText numberOfLines={excerptLineCount} className="-mb-1.5 mt-3">
              {contract.blocks.find((block) => block.type === 'paragraph')?.text}
            </AppText>
          )}
          <TextLink label={t('signing.readWholeContract')} onPress={onExpand} />
        </View>
      ) : (
        <View className="border-t border-border py-4">
          <ContractText title={contract.title} blocks={contract.blocks} />
        </View>
      )}
    </Card>
  );
}

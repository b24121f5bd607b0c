import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { RoundsProgress } from '@/services/api';

interface RoundsCardProps {
  rounds: RoundsProgress;
  canRecord: boolean;
  onOpen: () => void;
}

function getActionLabel(
  { animalCount, doneCount, dueDoseCount }: RoundsProgress,
  canRecord: boolean,
): string {
  if (!canRecord || (doneCount === animalCount && dueDoseCount === 0)) return t('home.rounds.view');
  return t(doneCount === 0 ? 'home.rounds.start' : 'home.rounds.continue');
}

export function RoundsCard({ rounds, canRecord, onOpen }: RoundsCardProps) {
  const { hasLargeText } = useLayout();
  const { period, animalCount, doneCount, dueDoseCount } = rounds;
  const action = getActionLabel(rounds, canRecord);
  if (animalCount === 0 && dueDoseCount === 0) return null;

  const openButton = (
    <Button
      label={action}
      accessibilityLabel={t('home.rounds.actionLabel', { action })}
      size="small"
      onPress={onOpen}
    />
  );
  return (
    <Card isPadded={false} className="px-3.5 pb-3.5">
      <ListRow
        title={t(`home.rounds.${period}`)}
        subtitle={joinDetails(
          animalCount > 0 && t('home.rounds.progress', { doneCount, animalCount }),
          dueDoseCount > 0 && t('home.rounds.dosesDue', { count: dueDoseCount }),
        )}
        leading={
          period === 'morning' ? (
            <IconTile icon="sunny-outline" tone="warning" />
          ) : (
            <IconTile icon="moon-outline" tone="tertiary" />
          )
        }
        control={!hasLargeText && openButton}
      />
      <ProgressBar value={doneCount} total={animalCount} />
      {hasLargeText && <View className="mt-3">{openButton}</View>}
    </Card>
  );
}

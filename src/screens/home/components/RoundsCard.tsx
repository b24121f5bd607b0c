import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { t } from '@/i18n';
import type { RoundsProgress } from '@/services/api';

interface RoundsCardProps {
  rounds: RoundsProgress;
  canRecord: boolean;
  onOpen: () => void;
  onOpenDoses: () => void;
}

const PERIOD_ICONS = {
  morning: { icon: 'sunny-outline', tone: 'warning' },
  evening: { icon: 'moon-outline', tone: 'info' },
} as const;

function getActionLabel({ animalCount, doneCount }: RoundsProgress, canRecord: boolean): string {
  if (!canRecord || doneCount === animalCount) return t('home.rounds.view');
  return t(doneCount === 0 ? 'home.rounds.start' : 'home.rounds.continue');
}

export function RoundsCard({ rounds, canRecord, onOpen, onOpenDoses }: RoundsCardProps) {
  const { period, animalCount, doneCount, dueDoseCount } = rounds;
  const action = getActionLabel(rounds, canRecord);
  if (animalCount === 0 && dueDoseCount === 0) return null;

  return (
    <ListGroup>
      {animalCount > 0 && (
        <View className="pb-3.5">
          <ListRow
            title={t(`rounds.period.${period}`)}
            subtitle={t('home.rounds.progress', { doneCount, animalCount })}
            leading={<IconTile {...PERIOD_ICONS[period]} />}
            control={
              <Button
                label={action}
                accessibilityLabel={t('home.rounds.actionLabel', { action })}
                size="small"
                onPress={onOpen}
              />
            }
          />
          <ProgressBar value={doneCount} total={animalCount} />
        </View>
      )}
      {dueDoseCount > 0 && (
        <ListRow
          title={t('rounds.dueDoses', { count: dueDoseCount })}
          leading={<IconTile icon="medical" tone="tertiary" />}
          onPress={onOpenDoses}
        />
      )}
    </ListGroup>
  );
}

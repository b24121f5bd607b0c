import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { formatNumber } from '@/lib/format';
import type { WorkflowBoard } from '@/services/api';

interface StepTilesProps extends Pick<WorkflowBoard, 'steps'> {
  selectedStepId: string;
  onSelect: (stepId: string) => void;
}

export function StepTiles({ steps, selectedStepId, onSelect }: StepTilesProps) {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {steps.map(({ id, name, animalCount }) => {
        const isSelected = id === selectedStepId;
        return (
          <Pressable
            key={id}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${name}: ${formatNumber(animalCount)}`}
            onPress={() => onSelect(id)}
            className={clsx(
              'grow basis-[22%] items-center rounded-card border px-1 py-2 active:opacity-70',
              isSelected ? 'border-primary bg-success-tint' : 'border-border bg-surface',
            )}
          >
            <AppText variant="figure" color={isSelected ? 'success' : 'text'}>
              {formatNumber(animalCount)}
            </AppText>
            <AppText
              variant="label"
              color={isSelected ? 'success' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

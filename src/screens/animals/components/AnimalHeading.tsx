import { View } from 'react-native';
import { formatIdAndTraits } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { SkeletonBlock } from '@/components/shared/Skeleton';
import type { Animal } from '@/services/api';
import { StatusAndHoldBadges } from './AnimalBadges';

export function AnimalHeading({ animal }: { animal: Animal }) {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} className="max-w-full grow">
          {animal.displayName}
        </AppText>
        <StatusAndHoldBadges animal={animal} />
      </View>
      <AppText color="textMuted">{formatIdAndTraits(animal)}</AppText>
    </>
  );
}

export function AnimalHeadingSkeleton() {
  return (
    <View className="gap-2.5 py-0.5">
      <SkeletonBlock className="h-7 w-2/5" />
      <SkeletonBlock className="h-3 w-3/4" />
    </View>
  );
}

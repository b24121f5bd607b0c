import { StyleSheet, View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { formatStayLine, formatTraits } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import { Skeleton, SkeletonBlock } from '@/components/shared/Skeleton';
import { SpeciesSilhouette } from '@/components/shared/SpeciesSilhouette';
import { StoredImage } from '@/components/shared/StoredImage';
import type { AnimalSummary } from '@/services/api';
import { AnimalStateBadge } from './AnimalStateBadge';

export interface AnimalItemProps {
  animal: AnimalSummary;
  onPress: () => void;
}

function AnimalCardText({ animal, maxLineCount }: { animal: AnimalSummary; maxLineCount: number }) {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="rowTitle" numberOfLines={maxLineCount} className="max-w-full">
          {animal.displayName}
        </AppText>
        <AnimalStateBadge animal={animal} />
      </View>
      <AppText variant="label" weight="regular" numberOfLines={maxLineCount}>
        {formatTraits(animal)}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
        {formatStayLine(animal)}
      </AppText>
    </>
  );
}

export function AnimalListCard({ animal, onPress }: AnimalItemProps) {
  return (
    <Card onPress={onPress} isPadded={false} className="flex-row items-center gap-3 p-2.5">
      <AnimalPhoto animal={animal} size={72} />
      <View className="flex-1">
        <AnimalCardText animal={animal} maxLineCount={2} />
      </View>
    </Card>
  );
}

export function AnimalGridCard({ animal, onPress }: AnimalItemProps) {
  return (
    <Card onPress={onPress} isPadded={false}>
      <View aria-hidden className="aspect-[4/3] items-center justify-center bg-neutral-tint">
        <SpeciesSilhouette species={animal.species} size={80} />
        {animal.photoKey ? <StoredImage fileKey={animal.photoKey} style={StyleSheet.absoluteFill} /> : null}
      </View>
      <View className="min-h-[94px] gap-0.5 p-3.5">
        <AnimalCardText animal={animal} maxLineCount={1} />
      </View>
    </Card>
  );
}

export function AnimalGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton>
      <Grid columnCount={columnCount}>
        {Array.from({ length: columnCount * 2 }, (_, index) => (
          <Card key={index} className="gap-3">
            <SkeletonBlock className="aspect-[4/3]" />
            <SkeletonBlock className="h-3 w-2/5" />
            <SkeletonBlock className="h-3 w-3/4" />
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}

import { View } from 'react-native';
import { formatIdAndTraits } from '@/components/shared/animals/animal-text';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SkeletonBlock } from '@/components/shared/Skeleton';
import { t } from '@/i18n';
import type { Animal } from '@/services/api';
import type { AnimalLayoutProps } from './animal-layout-props';
import { StatusAndHoldBadges, TraitBadges } from './AnimalBadges';
import { AnimalFacts } from './AnimalFacts';
import { PhotoGallery } from './PhotoGallery';

function ProfileColumn({ animal, onAddPhoto }: { animal: Animal; onAddPhoto?: () => void }) {
  return (
    <>
      <View className="aspect-[4/3] w-full overflow-hidden rounded-card">
        <PhotoGallery animal={animal} onAddPhoto={onAddPhoto} />
        <View className="absolute left-3 top-3">
          <StatusAndHoldBadges animal={animal} />
        </View>
      </View>
      <TraitBadges animal={animal} />
      <AnimalFacts animal={animal} />
    </>
  );
}

/** The photo and the profile's facts stay beside whichever tab is selected. */
export function WideAnimalLayout({
  animal,
  headerActions,
  footer,
  onAddPhoto,
  onBack,
  children,
}: AnimalLayoutProps) {
  return (
    <ScreenScaffold
      title={animal?.displayName ?? t('animals.animal')}
      subtitle={animal ? formatIdAndTraits(animal) : t('common.loading')}
      actions={headerActions}
      footer={footer}
      onBack={onBack}
    >
      <View className="flex-row items-start gap-6">
        <View className="min-w-[290px] flex-1 gap-4">
          {animal ? (
            <ProfileColumn animal={animal} onAddPhoto={onAddPhoto} />
          ) : (
            <SkeletonBlock className="aspect-[4/3] w-full" />
          )}
        </View>
        <View className="min-w-0 flex-[1.8] gap-4">{children}</View>
      </View>
    </ScreenScaffold>
  );
}

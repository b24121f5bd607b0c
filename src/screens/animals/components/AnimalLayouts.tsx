import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from '@/components/layout/StatusBanners';
import { formatTraits, getSecondaryId } from '@/components/shared/animals/animal-text';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { AppText } from '@/components/shared/AppText';
import { IconButton, type IconAction } from '@/components/shared/IconButton';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { BottomClearanceContext, ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Animal } from '@/services/api';
import { AnimalBadges } from './AnimalBadges';
import { AnimalFacts } from './AnimalFacts';
import { AnimalStatTiles } from './AnimalStatTiles';
import { PhotoGallery } from './PhotoGallery';

const SHEET_OVERLAP = 24;

interface AnimalLayoutProps {
  animal: Animal;
  headerActions: IconAction[];
  footer: ReactNode;
  onAddPhoto?: () => void;
  onBack: () => void;
  /** The tab strip and the selected tab. */
  children: ReactNode;
}

function formatSubtitle(animal: Animal): string {
  return joinDetails(getSecondaryId(animal), formatTraits(animal, 'long'));
}

/** The photo is the header, and the content sheet is pulled up over it. */
export function PhoneAnimalLayout({
  animal,
  headerActions,
  footer,
  onAddPhoto,
  onBack,
  children,
}: AnimalLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="bg-header" style={{ height: insets.top }} />
      <BottomClearanceContext value={footer ? 0 : insets.bottom}>
        <ScreenScrollView isRefreshable isPadded={false}>
          <View className={animal.photoKey ? 'aspect-[4/3] w-full' : 'h-[200px]'}>
            <PhotoGallery animal={animal} bottomInset={SHEET_OVERLAP} onAddPhoto={onAddPhoto} />
            <View className="absolute left-4 top-4">
              <IconButton icon="arrow-back" label={t('common.back')} variant="surface" onPress={onBack} />
            </View>
            <View className="absolute right-4 top-4 flex-row gap-2">
              {headerActions.map((action) => (
                <IconButton key={action.label} {...action} variant="surface" />
              ))}
            </View>
          </View>
          <View className="grow rounded-t-sheet bg-background" style={{ marginTop: -SHEET_OVERLAP }}>
            <StatusBanners />
            <View className="px-4 pb-2 pt-4">
              <View className="flex-row items-center gap-3">
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                  className="flex-1"
                >
                  {animal.displayName}
                </AppText>
                <AnimalStatusBadge status={animal.status} />
              </View>
              <AppText color="textMuted">{formatSubtitle(animal)}</AppText>
            </View>
            <View className="gap-4 px-4">{children}</View>
          </View>
        </ScreenScrollView>
      </BottomClearanceContext>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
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
      title={animal.displayName}
      subtitle={formatSubtitle(animal)}
      actions={headerActions}
      footer={footer}
      onBack={onBack}
    >
      <View className="flex-row items-start gap-6">
        <View className="min-w-[290px] flex-1 gap-4">
          <View className="aspect-[4/3] w-full overflow-hidden rounded-card">
            <PhotoGallery animal={animal} onAddPhoto={onAddPhoto} />
          </View>
          <AnimalBadges animal={animal} hasStatus />
          <AnimalStatTiles animal={animal} />
          <AnimalFacts animal={animal} />
        </View>
        <View className="min-w-0 flex-[1.8] gap-4">{children}</View>
      </View>
    </ScreenScaffold>
  );
}

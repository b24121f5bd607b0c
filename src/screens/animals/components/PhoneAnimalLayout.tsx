import clsx from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from '@/components/layout/StatusBanners';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { BottomClearanceContext, ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { t } from '@/i18n';
import type { AnimalLayoutProps } from './animal-layout-props';
import { AnimalHeading, AnimalHeadingSkeleton } from './AnimalHeading';
import { PhotoGallery } from './PhotoGallery';

const SHEET_OVERLAP = 24;
const TOP_BAR_HEIGHT = 64;
const PHOTO_ASPECT_RATIO = 4 / 3;
const SILHOUETTE_HEIGHT = 200;

type TopBarProps = Pick<AnimalLayoutProps, 'animal' | 'headerActions' | 'onBack'> & { isOpaque: boolean };

/** Floats over the photo, and becomes a titled header once the photo has scrolled away. */
function AnimalTopBar({ animal, headerActions, isOpaque, onBack }: TopBarProps) {
  const variant = isOpaque ? 'header' : 'surface';
  return (
    <View
      className={clsx(
        'absolute left-0 right-0 top-0 flex-row items-center gap-2 px-4 py-2.5',
        isOpaque ? 'bg-header' : 'bg-transparent',
      )}
    >
      <IconButton icon="arrow-back" label={t('common.back')} variant={variant} onPress={onBack} />
      <AppText
        aria-hidden
        variant="heading"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1 px-1"
      >
        {isOpaque ? animal?.displayName : ''}
      </AppText>
      {headerActions.map((action) => (
        <IconButton key={action.label} {...action} variant={variant} />
      ))}
    </View>
  );
}

/** The photo is the header, and the content sheet is pulled up over it. */
export function PhoneAnimalLayout({ footer, onAddPhoto, children, ...topBarProps }: AnimalLayoutProps) {
  const { animal } = topBarProps;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const photoHeight = animal?.photoKey === null ? SILHOUETTE_HEIGHT : width / PHOTO_ASPECT_RATIO;

  return (
    <View className="flex-1 bg-header" style={{ paddingTop: insets.top }}>
      <View className="flex-1 bg-background">
        <BottomClearanceContext value={footer ? 0 : insets.bottom}>
          <ScreenScrollView
            isRefreshable
            isPadded={false}
            onScroll={(offsetY) => setIsPhotoHidden(offsetY > photoHeight - SHEET_OVERLAP - TOP_BAR_HEIGHT)}
          >
            <View className="bg-neutral-tint" style={{ height: photoHeight }}>
              {animal && <PhotoGallery animal={animal} bottomInset={SHEET_OVERLAP} onAddPhoto={onAddPhoto} />}
            </View>
            <View className="grow rounded-t-sheet bg-background" style={{ marginTop: -SHEET_OVERLAP }}>
              <StatusBanners />
              <View className="px-4 pb-2 pt-4">
                {animal ? <AnimalHeading animal={animal} /> : <AnimalHeadingSkeleton />}
              </View>
              <View className="gap-4 px-4">{children}</View>
            </View>
          </ScreenScrollView>
        </BottomClearanceContext>
        <AnimalTopBar {...topBarProps} isOpaque={isPhotoHidden} />
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { SpeciesSilhouette } from '@/components/shared/SpeciesSilhouette';
import { StoredImage } from '@/components/shared/StoredImage';
import { t } from '@/i18n';
import type { Animal } from '@/services/api';

interface PhotoGalleryProps {
  animal: Animal;
  /** The height at the bottom that other content covers. */
  bottomInset?: number;
  onAddPhoto?: () => void;
}

function MissingPhoto({ animal, bottomInset = 0, onAddPhoto }: PhotoGalleryProps) {
  return (
    <View
      className="flex-1 items-center justify-center bg-neutral-tint"
      style={{ paddingBottom: bottomInset }}
    >
      <SpeciesSilhouette species={animal.species} size={96} />
      {onAddPhoto && (
        <Button
          label={t('animals.detail.addPhoto')}
          icon="camera-outline"
          variant="text"
          size="small"
          onPress={onAddPhoto}
        />
      )}
    </View>
  );
}

function PhotoPager({ animal, bottomInset = 0 }: PhotoGalleryProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const total = animal.photoKeys.length;
  const photoIndex = Math.min(scrolledIndex, total - 1);
  const position = { number: photoIndex + 1, total };

  return (
    <View
      className="flex-1 bg-neutral-tint"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {/* Remains visible when no photo can be loaded. */}
      <View className="absolute inset-0 items-center justify-center">
        <SpeciesSilhouette species={animal.species} size={96} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={total > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / (size.width || 1))))
        }
      >
        {animal.photoKeys.map((key, index) => (
          <View key={key} style={size}>
            {/* The thumbnail is usually cached by a list, so it shows while the original loads. */}
            <StoredImage fileKey={key} style={StyleSheet.absoluteFill} />
            {index === photoIndex && (
              <StoredImage
                fileKey={key}
                variant="original"
                alt={t('animals.detail.photoAlt', { number: index + 1, name: animal.displayName })}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <Pressable
          role="button"
          aria-label={t('animals.detail.nextPhoto', position)}
          onPress={() => scrollViewRef.current?.scrollTo({ x: ((photoIndex + 1) % total) * size.width })}
          className="absolute right-0 px-4 py-3 active:opacity-70"
          style={{ bottom: bottomInset }}
        >
          <View className="flex-row items-center gap-1 rounded-full bg-scrim px-2.5 py-1">
            <Icon name="images-outline" color="onScrim" size={14} />
            <AppText variant="badge" color="onScrim">
              {t('animals.detail.photoPosition', position)}
            </AppText>
          </View>
        </Pressable>
      )}
    </View>
  );
}

/** Fills its parent with the animal's photos, one per page. */
export function PhotoGallery(props: PhotoGalleryProps) {
  return props.animal.photoKeys.length > 0 ? <PhotoPager {...props} /> : <MissingPhoto {...props} />;
}

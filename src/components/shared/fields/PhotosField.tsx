import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { FormPhoto } from '@/lib/form-photos';
import { openCameraSettings } from '@/services/device/camera-support';
import { pickPhotos, requestCameraAccess } from '@/services/device/photos';
import { ActionSheet } from '../ActionSheet';
import { Banner } from '../Banner';
import { CameraCapture } from '../CameraCapture';
import { AddPhotoTile, PhotoTile } from './PhotoTiles';
import { useField, type FieldProps } from './useField';

const MAX_PHOTO_COUNT = 12;

type Phase = 'idle' | 'capturing' | 'picking' | 'denied' | 'failed';

/** Holds a FormPhoto array, main photo first. Upload it with `uploadPhotos` when the form is saved. */
export function PhotosField<Values extends FieldValues>({
  maxCount = MAX_PHOTO_COUNT,
  ...fieldProps
}: FieldProps<Values> & { maxCount?: number }) {
  const { value: photos, setValue } = useField<Values, FormPhoto[]>(fieldProps);
  const [phase, setPhase] = useState<Phase>('idle');
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedPhoto = photos[selectedIndex];
  const otherPhotos = photos.filter((_, index) => index !== selectedIndex);

  async function openCamera() {
    setPhase((await requestCameraAccess()) ? 'capturing' : 'denied');
  }

  function addPhotos(addedPhotos: FormPhoto[]) {
    setValue([...photos, ...addedPhotos]);
    setPhase('idle');
  }

  function openGallery() {
    setPhase('picking');
    pickPhotos(maxCount - photos.length).then(addPhotos, () => setPhase('failed'));
  }

  return (
    <View role="group" aria-label={fieldProps.label} className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <PhotoTile
            key={'key' in photo ? photo.key : photo.uploadId}
            photo={photo}
            label={t('camera.photo', { number: index + 1 })}
            isMain={index === 0 && photos.length > 1}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        {photos.length < maxCount && (
          <>
            <AddPhotoTile icon="camera-outline" label={t('camera.camera')} onPress={openCamera} />
            <AddPhotoTile
              icon="images-outline"
              label={t('camera.gallery')}
              isBusy={phase === 'picking'}
              onPress={openGallery}
            />
          </>
        )}
      </View>
      {(phase === 'denied' || phase === 'failed') && (
        <Banner
          tone="warning"
          icon="camera-outline"
          title={t(`camera.${phase}Title`)}
          message={t('camera.saveWithoutPhoto')}
          action={
            phase === 'denied' && openCameraSettings
              ? { label: t('camera.openSettings'), onPress: openCameraSettings }
              : undefined
          }
        />
      )}
      {phase === 'capturing' && (
        <CameraCapture
          onCapture={(photo) => addPhotos([photo])}
          onError={() => setPhase('failed')}
          onClose={() => setPhase('idle')}
        />
      )}
      {selectedPhoto && (
        <ActionSheet
          title={t('camera.photo', { number: selectedIndex + 1 })}
          onClose={() => setSelectedIndex(-1)}
          actions={[
            selectedIndex > 0 && {
              label: t('camera.makeMainPhoto'),
              icon: 'star-outline',
              onPress: () => setValue([selectedPhoto, ...otherPhotos]),
            },
            {
              label: t('camera.removePhoto'),
              icon: 'trash-outline',
              tone: 'danger',
              onPress: () => setValue(otherPhotos),
            },
          ]}
        />
      )}
    </View>
  );
}

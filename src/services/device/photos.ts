import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalPhoto } from '@/lib/form-photos';

const MAX_EDGE = 1600;
const JPEG_QUALITY = 0.8;

/** Scales the image at `sourceUri` down to `MAX_EDGE` and converts it to JPEG, also from HEIC. */
export async function reducePhoto(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size is used because a picker may report it before rotation, or as 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE) {
    context.resize(original.width >= original.height ? { width: MAX_EDGE } : { height: MAX_EDGE });
  }
  const reduced = await context.renderAsync();
  const { uri } = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, reduced]) nativeObject.release();
  return { uploadId: randomUUID(), file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

/** Opens the system photo picker, which grants access to the chosen photos only. Resolves to [] when cancelled. */
export async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const photos: LocalPhoto[] = [];
  // Sequential, because a decoded 12 MP image takes about 50 MB.
  for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await reducePhoto(asset.uri));
  return photos;
}

export async function requestCameraAccess(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

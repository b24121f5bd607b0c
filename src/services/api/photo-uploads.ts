import type { FormPhoto } from '@/lib/form-photos';
import { uploadFile } from './generated';
import { createUploadOptions } from './uploads';

async function uploadPhoto(photo: FormPhoto): Promise<string> {
  if ('key' in photo) return photo.key;
  const options = await createUploadOptions(photo.file, { kind: 'photo' } as const);
  const headers = { ...options.headers, 'Idempotency-Key': photo.uploadId };
  const { data } = await uploadFile({ ...options, headers });
  return data.key;
}

/** Returns the file key of each photo, uploading the local ones. A retry yields the same keys. */
export function uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
  return Promise.all(photos.map(uploadPhoto));
}

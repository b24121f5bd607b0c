import type { FormPhoto, LocalPhoto } from '@/lib/form-photos';
import { uploadFile } from './generated';
import { createUploadOptions } from './uploads';

/** A reduced photo is under 1 MB, so an upload that takes longer has stalled. */
const PHOTO_TIMEOUT_MS = 60_000;

const fileKeysByUploadId = new Map<string, string>();

async function uploadPhoto({ file, uploadId }: LocalPhoto): Promise<string> {
  const options = await createUploadOptions(file, { kind: 'photo' } as const);
  const headers = { ...options.headers, 'Idempotency-Key': uploadId };
  const { data } = await uploadFile({ ...options, headers, timeout: PHOTO_TIMEOUT_MS });
  fileKeysByUploadId.set(uploadId, data.key);
  return data.key;
}

/** Returns the file key of each photo. Local photos are sent in sequence, and a retry resumes at the one that failed. */
export async function uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
  const keys: string[] = [];
  for (const photo of photos) {
    if ('key' in photo) keys.push(photo.key);
    else keys.push(fileKeysByUploadId.get(photo.uploadId) ?? (await uploadPhoto(photo)));
  }
  return keys;
}

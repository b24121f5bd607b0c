import { z } from 'zod';
import type { LocalFile } from '@/services/device/file-types';

/** A photo that is still on this device. `uploadId` is the idempotency key of its upload. */
export interface LocalPhoto {
  uploadId: string;
  file: LocalFile;
}

export type FormPhoto = { key: string } | LocalPhoto;

export const photosSchema = z.custom<FormPhoto[]>();

export function toFormPhotos(keys: string[]): FormPhoto[] {
  return keys.map((key) => ({ key }));
}

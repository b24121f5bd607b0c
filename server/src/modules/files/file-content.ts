import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import type { Dependencies } from '../../context.ts';
import { ValidationError } from '../../http/errors.ts';
import type { UploadedFile } from '../../http/route.ts';
import { hashSha256 } from '../../lib/tokens.ts';
import type { StoredFile } from './files.tables.ts';
import { processImage } from './images.ts';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/avif'];

/** Content that is durable in the file store and has no database row yet. */
export type FileContent = Pick<StoredFile, 'key' | 'name' | 'contentType' | 'size' | 'sha256' | 'isImage'>;

export function getThumbnailKey(key: string): string {
  return `${key}.thumbnail`;
}

/** Writes `file` to the file store. Its type is taken from its content, never from its name. */
export async function writeFileContent(dependencies: Dependencies, file: UploadedFile): Promise<FileContent> {
  if (file.content.length === 0) throw new ValidationError({ file: 'This file is empty' });
  const detectedType = (await fileTypeFromBuffer(file.content))?.mime ?? 'application/octet-stream';
  const { content, contentType, thumbnail } = IMAGE_TYPES.includes(detectedType)
    ? await processImage(file.content, detectedType)
    : { content: file.content, contentType: detectedType, thumbnail: null };

  const key = randomUUID();
  try {
    await dependencies.fileStore.write(key, content);
    if (thumbnail) await dependencies.fileStore.write(getThumbnailKey(key), thumbnail);
  } catch (error) {
    await removeFileContent(dependencies, key);
    throw error;
  }
  return {
    key,
    name: file.name,
    contentType,
    size: content.length,
    sha256: hashSha256(content),
    isImage: thumbnail !== null,
  };
}

export async function removeFileContent({ fileStore }: Dependencies, key: string): Promise<void> {
  await Promise.all([fileStore.remove(key), fileStore.remove(getThumbnailKey(key))]);
}

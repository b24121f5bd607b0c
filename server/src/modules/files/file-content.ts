import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import type { Dependencies } from '../../context.ts';
import { ValidationError } from '../../http/errors.ts';
import type { UploadedFile } from '../../http/route.ts';
import { hashSha256 } from '../../lib/tokens.ts';
import type { StoredFile } from './files.tables.ts';
import { IMAGE_TYPES, processImage } from './images.ts';

const MAX_BASE_NAME_LENGTH = 200;
const MAX_EXTENSION_LENGTH = 20;

/** Content that is durable in the file store and has no database row yet. */
export type FileContent = Pick<StoredFile, 'key' | 'name' | 'contentType' | 'size' | 'sha256' | 'isImage'>;

export function getThumbnailKey(key: string): string {
  return `${key}.thumbnail`;
}

/** Markup, including HTML and SVG, is typed as plain text so that no client renders it. */
async function detectContentType(content: Buffer): Promise<string> {
  const signatureType = (await fileTypeFromBuffer(content))?.mime;
  if (signatureType && signatureType !== 'application/xml') return signatureType;
  return isUtf8(content) && !content.includes(0) ? 'text/plain' : 'application/octet-stream';
}

/** Bounds the length of `uploadedName`, and gives an image converted to JPEG the matching extension. */
function getStoredName(uploadedName: string, isConvertedToJpeg: boolean): string {
  const extension = path.posix.extname(uploadedName);
  const baseName = uploadedName.slice(0, uploadedName.length - extension.length) || 'Untitled';
  return (
    baseName.slice(0, MAX_BASE_NAME_LENGTH) +
    (isConvertedToJpeg ? '.jpg' : extension.slice(0, MAX_EXTENSION_LENGTH))
  );
}

/** Writes `file` to the file store. Its type is taken from its content, never from its name. */
export async function writeFileContent(dependencies: Dependencies, file: UploadedFile): Promise<FileContent> {
  if (file.content.length === 0) throw new ValidationError({ file: 'This file is empty' });
  const detectedType = await detectContentType(file.content);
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
    name: getStoredName(file.name, contentType !== detectedType),
    contentType,
    size: content.length,
    sha256: hashSha256(content),
    isImage: thumbnail !== null,
  };
}

export async function removeFileContent({ fileStore }: Dependencies, key: string): Promise<void> {
  await Promise.all([fileStore.remove(key), fileStore.remove(getThumbnailKey(key))]);
}

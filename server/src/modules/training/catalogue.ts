import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { NotFoundError } from '../../http/errors.ts';
import type { Download } from '../../http/route.ts';
import { catalogueEntrySchema, type CatalogueEntry } from './training.schemas.ts';

/** Written by `npm run record:training`. The relative path is the same from src/ and from dist/. */
const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../../assets/training');

const CONTENT_TYPES = { mp4: 'video/mp4', jpg: 'image/jpeg' };

export const CATALOGUE = readdirSync(ASSET_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8'))
  .map((json) => catalogueEntrySchema.parse(JSON.parse(json)))
  .sort((first, second) => first.sortOrder - second.sortOrder);

export function getCatalogueEntry(videoId: string): CatalogueEntry {
  const entry = CATALOGUE.find(({ id }) => id === videoId);
  if (!entry) throw new NotFoundError();
  return entry;
}

/** The response is cacheable only when `requestedVersion` is the entry's current version. */
export function getAssetDownload(
  videoId: string,
  extension: keyof typeof CONTENT_TYPES,
  requestedVersion: string | undefined,
): Download {
  const { id, version } = getCatalogueEntry(videoId);
  const fileName = `${id}.${extension}`;
  return {
    fileName,
    contentType: CONTENT_TYPES[extension],
    content: { filePath: path.join(ASSET_DIRECTORY, fileName) },
    isInline: true,
    isImmutable: requestedVersion === version,
  };
}

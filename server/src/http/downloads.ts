import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import type { Response } from 'express';
import type { Download } from './route.ts';

/** With Brotli's default window of 4 MiB, each thread of the pool retains about 8 MiB after a long CSV. */
export const compressDownload = compression({
  brotli: { params: { [zlibConstants.BROTLI_PARAM_LGWIN]: 16 } },
});

export async function sendDownload(response: Response, download: Download): Promise<void> {
  response.attachment(download.fileName.replace(/[/\\]/g, '-'));
  if (download.isInline) {
    response.set('Content-Disposition', response.get('Content-Disposition')?.replace('attachment', 'inline'));
  }
  response.setHeader('Content-Type', download.contentType);
  // Prevents stored content from running script in the application's origin.
  response.set('Content-Security-Policy', "default-src 'none'; sandbox");
  if (download.isImmutable)
    response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');

  const { content } = download;
  if (Buffer.isBuffer(content)) {
    response.send(content);
  } else if ('filePath' in content) {
    response.sendFile(path.basename(content.filePath), {
      root: path.dirname(content.filePath),
      cacheControl: false,
    });
  } else {
    await pipeline(content, response);
  }
}

import { brotliCompressSync, constants as zlibConstants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** A shorter response fits in TCP's initial window uncompressed. */
const MIN_COMPRESSED_LENGTH = 4096;

// For JSON that is mostly ids, the default levels take two to three times as long and save almost no bytes.
const BROTLI_OPTIONS = { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } };
const GZIP_OPTIONS = { level: 1 };

/** Compresses without the `compression` middleware, whose closures hold each response until a full garbage collection. */
export function sendJson(response: Response, body: unknown): void {
  const json = JSON.stringify(body ?? null);
  const encoding =
    json.length >= MIN_COMPRESSED_LENGTH &&
    ['br', 'gzip'].find((name) => response.req.acceptsEncodings(name));
  response.type('json').vary('Accept-Encoding');
  if (!encoding) {
    response.send(json);
    return;
  }
  response.set('Content-Encoding', encoding);
  response.send(encoding === 'br' ? brotliCompressSync(json, BROTLI_OPTIONS) : gzipSync(json, GZIP_OPTIONS));
}

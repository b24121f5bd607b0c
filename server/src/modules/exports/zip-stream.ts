import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import archiver, { type Archiver } from 'archiver';

/** Ends a download that the client has stopped reading, which would otherwise hold its resources indefinitely. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface ZipEntry {
  name: string;
  /** Called when the archive is ready for this entry. */
  readContent(): AsyncIterable<string | Buffer> | Iterable<string>;
  /** Skips compression, for content that is compressed already. */
  isStored?: boolean;
}

async function writeEntries(archive: Archiver, entries: Iterable<ZipEntry>): Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const idleTimer = setTimeout(
    () => archive.destroy(new Error(`Archive was not read for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  ).unref();
  archive.once('close', () => {
    clearTimeout(idleTimer);
    abortController.abort();
  });

  for (const entry of entries) {
    const entryStream = new PassThrough();
    archive.append(entryStream, { name: entry.name, store: entry.isStored });
    for await (const chunk of entry.readContent()) {
      if (!entryStream.write(chunk)) await once(entryStream, 'drain', { signal });
      idleTimer.refresh();
    }
    entryStream.end();
    await once(archive, 'entry', { signal });
  }
  await archive.finalize();
}

/** Streams `entries` as a ZIP archive, reading each only as fast as the archive is consumed. */
export function createZipStream(entries: Iterable<ZipEntry>): Readable {
  const archive = archiver('zip');
  writeEntries(archive, entries).catch((error: Error) => archive.destroy(error));
  return archive;
}

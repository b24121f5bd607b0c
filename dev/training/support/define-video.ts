import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from '../../../e2e/support/app';
import { encodeVideo } from './encode-video';
import { Recorder } from './recorder';
import { renderPoster, type PosterStyle } from './render-poster';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../server/assets/training');
const MIN_DURATION_SECONDS = 30;
const MAX_DURATION_SECONDS = 90;
const MAX_VIDEO_BYTES = 2_000_000;
/** Fits in the two lines of the caption band. */
const MAX_CAPTION_LENGTH = 72;

interface VideoDefinition {
  /** Names the output files. Watched marks refer to it, so it must not change. */
  id: string;
  sortOrder: number;
  title: string;
  summary: string;
  audience: string;
  posterStyle: PosterStyle;
}

/** Registers a recording that writes `<id>.mp4`, `<id>.jpg` and the catalogue entry `<id>.json`. */
export function defineVideo(
  { posterStyle, ...details }: VideoDefinition,
  recordSteps: (recorder: Recorder, page: Page) => Promise<void>,
): void {
  test(details.id, async ({ page, browser }, testInfo) => {
    const recorder = new Recorder(page);
    await recordSteps(recorder, page);
    const { timeline, posterFrame } = recorder;
    if (!posterFrame) throw new Error(`Recording "${details.id}" did not call selectPosterFrame`);

    const durationSeconds = Math.round(timeline.durationMs / 1000);
    const steps = timeline.captions.map(({ startMs, text }) => ({ startSeconds: startMs / 1000, text }));
    expect(durationSeconds).toBeGreaterThanOrEqual(MIN_DURATION_SECONDS);
    expect(durationSeconds).toBeLessThanOrEqual(MAX_DURATION_SECONDS);
    expect(steps.filter(({ text }) => text.length > MAX_CAPTION_LENGTH)).toEqual([]);

    const [video, poster] = await Promise.all([
      encodeVideo(timeline, testInfo.outputDir),
      renderPoster(browser, posterFrame, posterStyle),
    ]);
    expect(video.byteLength).toBeLessThan(MAX_VIDEO_BYTES);

    const version = createHash('sha256').update(video).update(poster).digest('hex').slice(0, 12);
    const catalogueEntry = { ...details, version, durationSeconds, steps };
    const basePath = path.join(OUTPUT_DIRECTORY, details.id);
    await writeFile(`${basePath}.mp4`, video);
    await writeFile(`${basePath}.jpg`, poster);
    await writeFile(`${basePath}.json`, `${JSON.stringify(catalogueEntry, null, 2)}\n`);
  });
}

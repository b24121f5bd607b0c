import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { openApp } from '../../../e2e/support/app';
import type { TestAccount } from '../../test-api';
import { PageCapture } from './page-capture';
import { planScroll } from './scrolling';
import { FRAME_DURATION_MS, type Box, type Indicator, type Point, type Timeline } from './timeline';

const CAPTION_LEAD_MS = 1800;
const CAPTION_TRAIL_MS = 800;
const READING_MS_PER_CHARACTER = 65;
const TAP_MS = 680;
const RESULT_MS = 600;
const HIGHLIGHT_MS = 2800;
const KEYSTROKE_MS = 160;
const MAX_TYPING_FRAME_COUNT = 4;
const SCROLL_FRAME_COUNT = 8;
const POINTS_PER_STROKE_FRAME = 4;
const TARGET_TIMEOUT_MS = 20_000;

/** Operates the app and builds a timeline in which each action has a fixed duration. */
export class Recorder {
  readonly timeline: Timeline = { durationMs: 0, frames: [], captions: [], indicators: [] };
  posterFrame: Buffer | undefined;
  private readonly capture: PageCapture;
  private image: Buffer = Buffer.alloc(0);

  constructor(private readonly page: Page) {
    this.capture = new PageCapture(page);
  }

  async openApp(account: TestAccount): Promise<void> {
    await this.capture.pauseClock();
    await openApp(this.page, account);
    await this.waitUntilVisible(this.page.getByRole('heading').first());
    this.image = await this.capture.captureStableImage();
  }

  /** Shows the caption `text` during `runActions`, and at least for its reading time. */
  async recordStep(text: string, runActions: () => Promise<void>): Promise<void> {
    const startMs = this.timeline.durationMs;
    await this.appendFrame(CAPTION_LEAD_MS);
    await runActions();
    const remainingMs = startMs + text.length * READING_MS_PER_CHARACTER - this.timeline.durationMs;
    await this.appendFrame(Math.max(CAPTION_TRAIL_MS, remainingMs));
    this.timeline.captions.push({ text, startMs, endMs: this.timeline.durationMs });
  }

  async tapControl(target: Locator): Promise<void> {
    await this.indicateTap(target);
    await target.tap();
    await this.appendResult();
  }

  async fillField(label: string, text: string): Promise<void> {
    const field = this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
    await this.indicateTap(field);
    const frameCount = Math.min(text.length, MAX_TYPING_FRAME_COUNT);
    for (let frameNumber = 1; frameNumber < frameCount; frameNumber++) {
      await field.fill(text.slice(0, (text.length * frameNumber) / frameCount));
      await this.appendCapture(KEYSTROKE_MS);
    }
    await field.fill(text);
    await this.appendResult();
  }

  /** Taps `target`, answers its file chooser with `file` and waits for `result`. */
  async chooseFile(
    target: Locator,
    file: Parameters<FileChooser['setFiles']>[0],
    result: Locator,
  ): Promise<void> {
    await this.indicateTap(target);
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), target.tap()]);
    await fileChooser.setFiles(file);
    await this.waitUntilVisible(result);
    await this.appendResult();
  }

  /** Draws `stroke`, whose points are fractions of the width and height of `target`. */
  async drawStroke(target: Locator, stroke: Point[]): Promise<void> {
    const box = await this.scrollIntoView(target);
    for (const [index, { x, y }] of stroke.entries()) {
      const point = { x: box.x + x * box.width, y: box.y + y * box.height };
      await this.page.mouse.move(point.x, point.y);
      if (index === 0) await this.page.mouse.down();
      if (index % POINTS_PER_STROKE_FRAME === 0)
        await this.appendCapture(POINTS_PER_STROKE_FRAME * FRAME_DURATION_MS, { kind: 'drag', point });
    }
    await this.page.mouse.up();
    await this.appendResult();
  }

  /** Outlines the smallest box that contains `target` and `otherTargets`. */
  async highlightArea(target: Locator, ...otherTargets: Locator[]): Promise<void> {
    for (const locator of [...otherTargets, target]) await this.scrollIntoView(locator);
    const boxes = await Promise.all([target, ...otherTargets].map(getBoundingBox));
    const x = Math.min(...boxes.map((box) => box.x));
    const y = Math.min(...boxes.map((box) => box.y));
    const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
    const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
    await this.appendFrame(HIGHLIGHT_MS, { kind: 'highlight', box: { x, y, width, height } });
  }

  /** Uses the current frame in the video's poster. */
  selectPosterFrame(): void {
    this.posterFrame = this.image;
  }

  private async waitUntilVisible(target: Locator): Promise<void> {
    await expect(async () => {
      const isVisible = await target.isVisible();
      this.image = await this.capture.captureStableImage();
      expect(isVisible, `${target} is visible`).toBe(true);
    }).toPass({ intervals: [100], timeout: TARGET_TIMEOUT_MS });
  }

  private async scrollIntoView(target: Locator): Promise<Box> {
    await this.waitUntilVisible(target);
    const { distance, setProgress } = await planScroll(target);
    if (distance > 0) {
      for (let frameNumber = 1; frameNumber < SCROLL_FRAME_COUNT; frameNumber++) {
        await setProgress((1 - Math.cos((Math.PI * frameNumber) / SCROLL_FRAME_COUNT)) / 2);
        await this.appendCapture(FRAME_DURATION_MS);
      }
      await setProgress(1);
      await this.appendResult();
    }
    return getBoundingBox(target);
  }

  private async indicateTap(target: Locator): Promise<void> {
    const { x, y, width, height } = await this.scrollIntoView(target);
    await this.appendFrame(TAP_MS, { kind: 'tap', point: { x: x + width / 2, y: y + height / 2 } });
  }

  private async appendResult(): Promise<void> {
    this.image = await this.capture.captureStableImage();
    await this.appendFrame(RESULT_MS);
  }

  private async appendCapture(durationMs: number, indicator?: Indicator): Promise<void> {
    this.image = await this.capture.captureImage();
    await this.appendFrame(durationMs, indicator);
  }

  private async appendFrame(minimumDurationMs: number, indicator?: Indicator): Promise<void> {
    const { timeline } = this;
    const durationMs = Math.ceil(minimumDurationMs / FRAME_DURATION_MS) * FRAME_DURATION_MS;
    const startMs = timeline.durationMs;
    timeline.durationMs += durationMs;
    timeline.frames.push({ image: this.image, durationMs });
    if (indicator) timeline.indicators.push({ ...indicator, startMs, endMs: timeline.durationMs });
    await this.page.clock.fastForward(durationMs);
  }
}

async function getBoundingBox(target: Locator): Promise<Box> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return box;
}

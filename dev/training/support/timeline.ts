// Coordinates and sizes are in CSS pixels. Times are in milliseconds of video, not of the wall clock.

export const VIEWPORT = { width: 390, height: 680 };
/** The captions have their own band above the viewport, so they never cover the app. */
export const CAPTION_BAND_HEIGHT = 100;
export const CAPTION_BAND_COLOR = '#14211C';
export const PIXEL_RATIO = 2;
export const FRAME_DURATION_MS = 40;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Interval {
  startMs: number;
  endMs: number;
}

export type Caption = Interval & { text: string };

export type Indicator =
  { kind: 'tap'; point: Point } | { kind: 'drag'; point: Point } | { kind: 'highlight'; box: Box };

export interface Timeline {
  durationMs: number;
  /** JPEG captures of the viewport. */
  frames: { image: Buffer; durationMs: number }[];
  captions: Caption[];
  indicators: (Indicator & Interval)[];
}

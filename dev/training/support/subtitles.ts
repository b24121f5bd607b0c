import { lightColors } from '../../../src/theme/colors';
import {
  CAPTION_BAND_HEIGHT,
  VIEWPORT,
  type Box,
  type Caption,
  type Indicator,
  type Interval,
  type Point,
  type Timeline,
} from './timeline';

// Captions and indicators are written as Advanced SubStation Alpha (ASS) events, which ffmpeg renders and animates.

const CAPTION_MARGIN = 16;
const TOUCH_DIAMETER = 40;
const HIGHLIGHT_PADDING = 7;
const HIGHLIGHT_RADIUS = 14;

/** Converts #RRGGBB to &HBBGGRR&. */
function formatColor(hexColor: string): string {
  return hexColor.replace(/#(..)(..)(..)/, '&H$3$2$1&');
}

const ACCENT_COLOR = formatColor(lightColors.accent);

function formatEvent({ startMs, endMs }: Interval, tags: string, content: string): string {
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString().slice(12, 22);
  return `Dialogue: ${formatTime(startMs)},${formatTime(endMs)},Default,{${tags}}${content}`;
}

/** Returns the drawing of a rounded rectangle. `box` is relative to the viewport. */
function drawRectangle({ x, y, width, height }: Box, radius: number): string {
  // Distance from a corner to the Bézier control points that approximate a quarter circle.
  const inset = radius * 0.448;
  const outline = [
    `m ${radius} 0`,
    `l ${width - radius} 0 b ${width - inset} 0 ${width} ${inset} ${width} ${radius}`,
    `l ${width} ${height - radius} b ${width} ${height - inset} ${width - inset} ${height} ${width - radius} ${height}`,
    `l ${radius} ${height} b ${inset} ${height} 0 ${height - inset} 0 ${height - radius}`,
    `l 0 ${radius} b 0 ${inset} ${inset} 0 ${radius} 0`,
  ].join(' ');
  return String.raw`{\an5\pos(${x + width / 2},${CAPTION_BAND_HEIGHT + y + height / 2})\p1}${outline}`;
}

function drawTouch({ x, y }: Point): string {
  const radius = TOUCH_DIAMETER / 2;
  return drawRectangle(
    { x: x - radius, y: y - radius, width: TOUCH_DIAMETER, height: TOUCH_DIAMETER },
    radius,
  );
}

function drawHighlight({ x, y, width, height }: Box): string {
  const padding = HIGHLIGHT_PADDING;
  return drawRectangle(
    { x: x - padding, y: y - padding, width: width + 2 * padding, height: height + 2 * padding },
    HIGHLIGHT_RADIUS,
  );
}

function formatIndicator(indicator: Indicator & Interval): string {
  const touchTags = String.raw`\1c${ACCENT_COLOR}\1a&H90&\bord3`;
  switch (indicator.kind) {
    case 'tap':
      return formatEvent(
        indicator,
        String.raw`${touchTags}\fad(120,0)\fscx190\fscy190\t(0,400,0.5,\fscx100\fscy100)`,
        drawTouch(indicator.point),
      );
    case 'drag':
      return formatEvent(indicator, touchTags, drawTouch(indicator.point));
    case 'highlight':
      return formatEvent(indicator, String.raw`\1a&HFF&\bord3.5\fad(160,160)`, drawHighlight(indicator.box));
  }
}

function formatCaption(caption: Caption, index: number, captions: Caption[]): string[] {
  return [
    formatEvent(
      caption,
      String.raw`\pos(${CAPTION_MARGIN},14)\fs15\fsp0.6\1c${ACCENT_COLOR}`,
      `STEP ${index + 1} OF ${captions.length}`,
    ),
    formatEvent(caption, String.raw`\pos(${CAPTION_MARGIN},35)`, caption.text),
  ];
}

export function formatSubtitles({ captions, indicators }: Timeline): string {
  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${VIEWPORT.width}`,
    `PlayResY: ${CAPTION_BAND_HEIGHT + VIEWPORT.height}`,
    'ScaledBorderAndShadow: yes',
    'YCbCr Matrix: None',
    'Kerning: yes',
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, PrimaryColour, OutlineColour, ScaleX, ScaleY, BorderStyle, Alignment, MarginL, MarginR',
    `Style: Default,Figtree SemiBold,25,&HFFFFFF&,${ACCENT_COLOR},100,100,1,7,${CAPTION_MARGIN},${CAPTION_MARGIN}`,
    '[Events]',
    'Format: Start, End, Style, Text',
    ...captions.flatMap(formatCaption),
    ...indicators.map(formatIndicator),
  ].join('\n');
}

import { sumBy } from '../lib/sum.ts';
import { getFont } from './fonts.ts';
import { PDF_COLORS, type PdfDocument } from './page.ts';
import { CJK_CHARACTERS, splitIntoRuns, type TextRun } from './text-runs.ts';

export interface TextStyle {
  /** In points. Defaults to 10. */
  size?: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface TextBox extends TextStyle {
  x: number;
  y: number;
  width: number;
  /** Longer text is truncated with an ellipsis. */
  maxLineCount?: number;
}

const DEFAULT_SIZE = 10;
const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;

/** A word with its trailing spaces, or one CJK character. */
const BREAKABLE_UNIT_PATTERN = new RegExp(`(?:[${CJK_CHARACTERS}]\\p{P}?|[^ ${CJK_CHARACTERS}]+) *| +`, 'gu');

export function getLineHeight({ size = DEFAULT_SIZE }: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}

function selectFont(document: PdfDocument, run: TextRun, style: TextStyle): PDFKit.Mixins.TextOptions {
  document.font(getFont(run.script, style.isBold), style.size ?? DEFAULT_SIZE);
  // With `features`, pdfkit shapes the run as a whole, which keeps Arabic words in right-to-left order.
  return { lineBreak: false, baseline: 'alphabetic', features: run.script === 'arabic' ? [] : undefined };
}

function measureText(document: PdfDocument, line: string, style: TextStyle): number {
  return sumBy(splitIntoRuns(line), (run) =>
    document.widthOfString(run.text, selectFont(document, run, style)),
  );
}

/** Splits `word` after each hyphen or @, or into characters when it has neither. */
function splitWideWord(word: string): string[] {
  const parts = word.split(/(?<=[-@])/);
  return parts.length > 1 ? parts : [...word];
}

function wrapParagraph(document: PdfDocument, paragraph: string, width: number, style: TextStyle): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  const appendUnit = (unit: string, unitWidth: number) => {
    if (line !== '' && lineWidth + unitWidth > width) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += unit;
    lineWidth += unitWidth;
  };
  const appendText = (text: string) => {
    const textWidth = measureText(document, text, style);
    const parts = textWidth > width ? splitWideWord(text) : [];
    if (parts.length > 1) parts.forEach(appendText);
    else appendUnit(text, textWidth);
  };
  paragraph.match(BREAKABLE_UNIT_PATTERN)?.forEach(appendText);
  return [...lines, line.trimEnd()];
}

/** Breaks `text` into lines no wider than `width`. Emoji and control characters are removed. */
export function wrapText(document: PdfDocument, text: string, width: number, style: TextStyle): string[] {
  return text
    .normalize('NFC')
    .split(/\r?\n/)
    .map((paragraph) => paragraph.replace(/\s/g, ' ').replace(/ ?\p{Emoji_Presentation}|\p{VS}|\p{C}/gu, ''))
    .flatMap((paragraph) => wrapParagraph(document, paragraph, width, style));
}

/** Draws one line from `wrapText`, with the top of its line box at `box.y`. */
export function drawLine(document: PdfDocument, line: string, box: TextBox): void {
  const { align = 'left', size = DEFAULT_SIZE, color = PDF_COLORS.text } = box;
  const cursor = { x: document.x, y: document.y };
  const freeWidth = align === 'left' ? 0 : box.width - measureText(document, line, box);
  document.x = box.x + (align === 'center' ? freeWidth / 2 : freeWidth);
  document.fillColor(color);
  for (const run of splitIntoRuns(line)) {
    document.text(run.text, document.x, box.y + size * BASELINE_RATIO, selectFont(document, run, box));
  }
  Object.assign(document, cursor);
}

/** Draws wrapped `text` at a fixed position, without page breaks, and returns its height. */
export function drawText(document: PdfDocument, text: string, box: TextBox): number {
  const allLines = wrapText(document, text, box.width, box);
  const lines = allLines.slice(0, box.maxLineCount);
  lines.forEach((line, index) => {
    const isTruncated = index === lines.length - 1 && lines.length < allLines.length;
    drawLine(document, isTruncated ? line.replace(/.?$/u, '…') : line, {
      ...box,
      y: box.y + index * getLineHeight(box),
    });
  });
  return lines.length * getLineHeight(box);
}

import { sumBy } from '../lib/sum.ts';
import { drawRule, ensureSpace, getContentBounds, PDF_COLORS, type PdfDocument } from './page.ts';
import { drawLine, getLineHeight, wrapText, type TextStyle } from './text.ts';

export interface PdfField {
  label: string;
  /** A field with an empty value is omitted. */
  value: string | null | undefined;
}

export interface PdfColumn {
  header: string;
  /** The column's share of the table's width. Defaults to 1. */
  weight?: number;
  align?: TextStyle['align'];
}

export interface PdfBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type PdfBlock =
  | { type: 'heading'; text: string }
  | ({ type: 'paragraph'; text: string } & TextStyle)
  | { type: 'fields'; fields: PdfField[]; size?: number }
  | { type: 'table'; columns: PdfColumn[]; rows: string[][] }
  /** Right-aligned amounts, for the end of a table. */
  | { type: 'totals'; totals: { label: string; value: string; isBold?: boolean }[] }
  /** Reserves `height` points on one page, for an image or a drawing. */
  | { type: 'custom'; height: number; draw(document: PdfDocument, box: PdfBox): void };

interface Cell extends TextStyle {
  text: string;
  weight?: number;
}

const BLOCK_GAP = 8;
const ROW_GAP = 2;
const COLUMN_GAP = 10;
const TABLE_ROW_PADDING = 4;
const TABLE_TEXT_SIZE = 9;
/** A row up to this height moves to the next page whole; a taller one is split between lines. */
const MAX_UNBROKEN_HEIGHT = 60;
/** The height that a heading needs for itself and the start of its section. */
const HEADING_SPACE = 90;

function writeRow(document: PdfDocument, cells: Cell[], onPageAdded?: () => void): void {
  const bounds = getContentBounds(document);
  const totalWeight = sumBy(cells, ({ weight = 1 }) => weight);
  const unitWidth = (bounds.width - COLUMN_GAP * (cells.length - 1)) / totalWeight;
  let nextX = bounds.x;
  const columns = cells.map((cell) => {
    const box = { ...cell, x: nextX, width: unitWidth * (cell.weight ?? 1) };
    nextX += box.width + COLUMN_GAP;
    return { box, lines: wrapText(document, cell.text, box.width, cell) };
  });
  const lineHeight = Math.max(...cells.map(getLineHeight));
  const lineCount = Math.max(...columns.map(({ lines }) => lines.length));

  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const height = lineIndex === 0 ? Math.min(lineCount * lineHeight, MAX_UNBROKEN_HEIGHT) : lineHeight;
    if (ensureSpace(document, height)) onPageAdded?.();
    for (const { box, lines } of columns)
      drawLine(document, lines[lineIndex] ?? '', { ...box, y: document.y });
    document.y += lineHeight;
  }
}

function writeTable(document: PdfDocument, columns: PdfColumn[], rows: string[][]): void {
  const writeRuledRow = (cells: Cell[], ruleColor: string, onPageAdded?: () => void) => {
    writeRow(document, cells, onPageAdded);
    drawRule(document, document.y + TABLE_ROW_PADDING, ruleColor);
    document.y += TABLE_ROW_PADDING * 2;
  };
  const headerStyle = { size: TABLE_TEXT_SIZE, isBold: true, color: PDF_COLORS.muted };
  const headerCells = columns.map((column) => ({ ...column, ...headerStyle, text: column.header }));
  const writeHeader = () => writeRuledRow(headerCells, PDF_COLORS.muted);

  ensureSpace(document, MAX_UNBROKEN_HEIGHT);
  writeHeader();
  for (const row of rows) {
    const cells = columns.map((column, index) => ({
      ...column,
      size: TABLE_TEXT_SIZE,
      text: row[index] ?? '',
    }));
    writeRuledRow(cells, PDF_COLORS.border, writeHeader);
  }
}

/** Writes `block` at `document.y`, adding pages as needed, and moves `document.y` below it. */
export function writeBlock(document: PdfDocument, block: PdfBlock): void {
  switch (block.type) {
    case 'heading':
      if (!ensureSpace(document, HEADING_SPACE)) document.y += 4;
      writeRow(document, [{ text: block.text, size: 11.5, isBold: true, color: PDF_COLORS.brand }]);
      document.y += 3;
      return;
    case 'paragraph':
      writeRow(document, [block]);
      break;
    case 'fields':
      for (const { label, value } of block.fields) {
        if (!value) continue;
        writeRow(document, [
          { text: label, size: block.size, color: PDF_COLORS.muted },
          { text: value, size: block.size, weight: 3.2 },
        ]);
        document.y += ROW_GAP;
      }
      break;
    case 'table':
      writeTable(document, block.columns, block.rows);
      break;
    case 'totals':
      ensureSpace(document, block.totals.length * (getLineHeight({}) + ROW_GAP));
      for (const { label, value, isBold } of block.totals) {
        writeRow(document, [
          { text: label, isBold, align: 'right', weight: 4 },
          { text: value, isBold, align: 'right' },
        ]);
        document.y += ROW_GAP;
      }
      break;
    case 'custom': {
      ensureSpace(document, block.height);
      const { y } = document;
      block.draw(document, { ...getContentBounds(document), y, height: block.height });
      document.y = y + block.height;
    }
  }
  document.y += BLOCK_GAP;
}

import { stripVTControlCharacters } from 'node:util';

/** Matched case-sensitively, because "Na", "Nan" and "Null" are names. */
const EMPTY_MARKERS = new Set([
  ...['na', 'n/a', 'n.a.', 'null', 'none'].flatMap((marker) => [marker, marker.toUpperCase()]),
  ...['N/a', 'None', 'NaN', 'nan', 'NaT', '\\N', '-', '--', '–', '—', '""', '0000-00-00'],
  ...['#N/A', '#REF!', '#VALUE!', '#NAME?', '#DIV/0!', '#NULL!', '#NUM!'],
]);

/** Removes padding, invisible characters and spreadsheet escapes from `cell`. Returns '' for an empty marker. */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const isPrintableAscii = /^[ -~]*$/.test(cell);
  const visibleText = isPrintableAscii
    ? cell
    : stripVTControlCharacters(cell)
        .normalize('NFC')
        .replace(/[\t\u00A0]/g, ' ')
        .replace(/(?!\n)[\p{Cc}\u200B\uFEFF]/gu, '');
  const text = visibleText
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@]|\d+$)/, '');
  return EMPTY_MARKERS.has(text) ? '' : text;
}

import { getFont, type Script } from './fonts.ts';

export interface TextRun {
  text: string;
  script: Script;
}

export const CJK_CHARACTERS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u3001-\u3020\u30fb\u30fc\uff01-\uffee`;

const ARABIC_PHRASE = String.raw`[\p{sc=Arabic}،؛؟](?:[ .:!]*[\p{scx=Arabic}])*`;
const ARABIC_PHRASE_WITH_EDGES = String.raw`[ .:!]*${ARABIC_PHRASE}[ .:!]*`;

function createRunPattern(arabicPattern: string): RegExp {
  return new RegExp(`(${arabicPattern}|[${CJK_CHARACTERS}]+)`, 'u');
}

const LEFT_TO_RIGHT_RUN_PATTERN = createRunPattern(ARABIC_PHRASE);
const RIGHT_TO_LEFT_RUN_PATTERN = createRunPattern(ARABIC_PHRASE_WITH_EDGES);
const CJK_PATTERN = new RegExp(`^[${CJK_CHARACTERS}]`, 'u');

function isRightToLeft(text: string): boolean {
  const arabicCount = text.match(/\p{sc=Arabic}/gu)?.length ?? 0;
  return arabicCount > 0 && arabicCount > (text.match(/\p{L}/gu)?.length ?? 0) * 0.75;
}

/** pdfkit omits a character that the font lacks, which would change the text without a trace. */
function replaceMissingGlyphs({ text, script }: TextRun): TextRun {
  const font = getFont(script);
  const replacement = script === 'latin' ? '\ufffd' : '?';
  return {
    script,
    text: text.replace(/\P{ASCII}/gu, (character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : replacement,
    ),
  };
}

/** fontkit reverses a whole Arabic run, but the numbers in it read from left to right. */
function reverseNumbers(text: string): string {
  return text.replace(/\p{Nd}+/gu, (digits) => [...digits].reverse().join(''));
}

/** Splits one line into runs of a single script, in visual order from left to right. */
export function splitIntoRuns(line: string): TextRun[] {
  const isReversed = isRightToLeft(line);
  const runs = line
    .split(isReversed ? RIGHT_TO_LEFT_RUN_PATTERN : LEFT_TO_RIGHT_RUN_PATTERN)
    .map((text, index): TextRun => {
      if (index % 2 === 0) return { text, script: 'latin' };
      return CJK_PATTERN.test(text)
        ? { text, script: 'cjk' }
        : { text: reverseNumbers(text), script: 'arabic' };
    })
    .filter((run) => run.text !== '')
    .map(replaceMissingGlyphs);
  return isReversed ? runs.reverse() : runs;
}

import { getFont, type Script } from './fonts.ts';

export interface TextRun {
  text: string;
  script: Script;
}

export const CJK_CHARACTERS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u3001-\u3020\u30fb\u30fc\uff01-\uffee`;

const ARABIC_PHRASE = String.raw`[\p{sc=Arabic}،؛؟](?:[ .,:!]*[\p{scx=Arabic}])*`;
const ARABIC_PHRASE_WITH_EDGES = String.raw`[ .,:!]*${ARABIC_PHRASE}[ .,:!]*`;

function createRunPattern(arabicPattern: string): RegExp {
  return new RegExp(`(${arabicPattern}|[${CJK_CHARACTERS}]+)`, 'u');
}

const LEFT_TO_RIGHT_RUN_PATTERN = createRunPattern(ARABIC_PHRASE);
const RIGHT_TO_LEFT_RUN_PATTERN = createRunPattern(ARABIC_PHRASE_WITH_EDGES);
const MIN_RIGHT_TO_LEFT_FRACTION = 0.75;
const CJK_PATTERN = new RegExp(`^[${CJK_CHARACTERS}]`, 'u');

/** The first letter alone does not decide, because an English line can start with an Arabic name. */
function isRightToLeft(line: string): boolean {
  if (!/^\P{L}*\p{sc=Arabic}/u.test(line)) return false;
  const countMatches = (pattern: RegExp) => line.match(pattern)?.length ?? 0;
  return countMatches(/\p{sc=Arabic}/gu) > countMatches(/\p{L}/gu) * MIN_RIGHT_TO_LEFT_FRACTION;
}

function hasGlyphs(script: Script, text: string): boolean {
  const characters = text.match(/\P{ASCII}/gu) ?? [];
  return characters.every((character) => getFont(script).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Moves whole words to the 'other' font, so that no word mixes typefaces. */
function splitOffUncoveredWords(run: TextRun): TextRun[] {
  if (run.script !== 'latin' || hasGlyphs('latin', run.text)) return [run];
  return run.text
    .split(/( +)/)
    .map((text) => ({ text, script: hasGlyphs('latin', text) ? 'latin' : 'other' }));
}

/** pdfkit omits a character that the font lacks, which would change the text silently. */
function replaceMissingGlyphs({ text, script }: TextRun): TextRun {
  const replacement = script === 'other' ? '\ufffd' : '?';
  return {
    script,
    text: text.replace(/\P{ASCII}/gu, (character) =>
      hasGlyphs(script, character) ? character : replacement,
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
    });
  return (isReversed ? runs.reverse() : runs)
    .flatMap(splitOffUncoveredWords)
    .filter((run) => run.text !== '')
    .map(replaceMissingGlyphs);
}

/** Letters that Unicode normalisation does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Lowercases `text` and removes accents and punctuation: "O'Malley-Núñez" becomes "omalleynunez". */
export function normaliseText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key whose binary order is the natural order of `text`: "D2" sorts before "D10". */
export function toSortKey(text: string): string {
  return normaliseText(text.replace(/\d+/g, (digits) => digits.padStart(10, '0')));
}

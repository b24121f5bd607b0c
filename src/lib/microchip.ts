const STANDARD_LENGTHS = [9, 10, 15];
/** Shorter text is treated as still being typed. */
const MIN_CHECKED_LENGTH = 5;

export function countMicrochipCharacters(text: string): number {
  return text.replace(/[^a-z0-9]/gi, '').length;
}

export function isCheckableMicrochip(text: string): boolean {
  return countMicrochipCharacters(text) >= MIN_CHECKED_LENGTH;
}

export function hasStandardLength(text: string): boolean {
  return STANDARD_LENGTHS.includes(countMicrochipCharacters(text));
}

export function hasUnusualLength(text: string): boolean {
  return isCheckableMicrochip(text) && !hasStandardLength(text);
}

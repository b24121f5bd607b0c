export function hasTrigram(text: string): boolean {
  return /^.{3}/u.test(text);
}

/** Returns the fewest trigrams that cover `text`: "bailey" gives "bai" and "ley". A phrase query would read all four. */
function listCoveringTrigrams(text: string): string[] {
  return [...new Set([...(text.match(/.{3}/gu) ?? []), [...text].slice(-3).join('')])];
}

/**
 * Returns an FTS5 query for a superset of the entries that contain one alternative of each of `words`.
 * Every alternative is normalised, so it has no quotation mark, and satisfies `hasTrigram`.
 */
export function toTrigramQuery(words: string[][]): string {
  const toConjunction = (text: string) => `"${listCoveringTrigrams(text).join('" AND "')}"`;
  return words.map((alternatives) => `(${alternatives.map(toConjunction).join(' OR ')})`).join(' AND ');
}

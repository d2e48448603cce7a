const SHORT_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Lower-case words, without accents or punctuation: "St. John's" gives st, johns. */
export function placeWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One key for every spelling of a name. It has no spaces, as La Grange is also LaGrange. */
export function nameKey(words: readonly string[]): string {
  return words.map((word) => SHORT_WORDS.get(word) ?? word).join('');
}

/** The key of a name still being typed: its last word may be the start of any longer one. */
export function unfinishedKey(words: readonly string[]): string {
  return nameKey(words.slice(0, -1)) + (words.at(-1) ?? '');
}

/** Returns the form in which two spellings of one name are equal. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.(?!\d)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Also removes accents, because `\b` and `\w` cover only ASCII letters. */
export function toKeywordText(name: string): string {
  return toNameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Returns a pattern that matches when any of `patterns` does. */
export function combinePatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

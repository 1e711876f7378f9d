/** Converts full-width forms to ASCII and removes invisible format characters. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Produces a form for comparison that ignores case, accents, width and repeated whitespace. */
export function foldText(text: string): string {
  const withoutAccents = normalizeTypedText(text).normalize('NFD').replace(/\p{M}/gu, '');
  return collapseWhitespace(withoutAccents).toLowerCase();
}

/** Truncates to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

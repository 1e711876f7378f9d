/** Returns the first letters of the first two words, or one character of a Chinese name. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const isChinese = /[\u3400-\u9fff]/.test(letters.join(''));
  return letters
    .slice(0, isChinese ? 1 : 2)
    .join('')
    .toUpperCase();
}

export function computeHue(id: string): number {
  return Array.from(id).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 359, 0);
}

import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

/** Counted in grapheme clusters, so an emoji is one character. */
export const MAX_NAME_LENGTH = 30;

export function getNameLength(name: string): number {
  return countGraphemes(name);
}

export function truncateName(text: string): string {
  return Array.from(splitGraphemes(text)).slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the name to store: one line, trimmed, truncated; null when empty. */
export function normalizeName(text: string): string | null {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  return truncateName(singleLine).trimEnd() || null;
}

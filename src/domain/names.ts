import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

/** Counted in grapheme clusters, so an emoji is one character. */
export const MAX_NAME_LENGTH = 30;

/** Empty, or only spaces and zero-width characters. */
const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

export function getNameLength(name: string): number {
  return countGraphemes(name);
}

export function truncateName(text: string): string {
  return Array.from(splitGraphemes(text)).slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the name to store: one line, trimmed, truncated; null when empty. */
export function normalizeName(text: string): string | null {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  const name = truncateName(singleLine).trimEnd();
  return INVISIBLE_TEXT.test(name) ? null : name;
}

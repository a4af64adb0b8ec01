import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {getNameLength, MAX_NAME_LENGTH, truncateName} from './names';

/**
 * Limits `nextText` to `MAX_NAME_LENGTH`. When it is `previousText` with an
 * insertion, the insertion is truncated and the text after it is kept.
 */
export function limitNameEdit(previousText: string, nextText: string): string {
  const previous = Array.from(splitGraphemes(previousText));
  const next = Array.from(splitGraphemes(nextText));
  const editIndex = previous.findIndex(
    (grapheme, index) => grapheme !== next[index],
  );
  const suffix = editIndex < 0 ? '' : previous.slice(editIndex).join('');
  if (next.length <= MAX_NAME_LENGTH || !nextText.endsWith(suffix)) {
    return truncateName(nextText);
  }
  return (
    next.slice(0, MAX_NAME_LENGTH - getNameLength(suffix)).join('') + suffix
  );
}

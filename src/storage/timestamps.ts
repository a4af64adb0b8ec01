/** A missing timestamp is older than every other. */
export function isNewer(
  timestamp: string | undefined,
  otherTimestamp: string | undefined,
): boolean {
  if (timestamp === undefined || otherTimestamp === undefined) {
    return timestamp !== undefined;
  }
  return Date.parse(timestamp) > Date.parse(otherTimestamp);
}

/**
 * The timestamp of an edit at `wallTimeMs`. It follows `previousTimestamp` even
 * when the system clock was set back, so a restore never reverts the edit.
 */
export function getEditTimestamp(
  wallTimeMs: number,
  previousTimestamp: string | undefined,
): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(wallTimeMs, earliestMs)).toISOString();
}

/** Returns a sorted copy. The id breaks ties, so the order is deterministic. */
export function sortNewestFirst<Item extends {id: string}>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({item, timeMs: Date.parse(getTimestamp(item))}))
    .sort((a, b) => b.timeMs - a.timeMs || (a.item.id < b.item.id ? -1 : 1))
    .map(({item}) => item);
}

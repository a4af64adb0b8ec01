const HORIZONTAL_RULE = /^[\s=*_-]+$/;
const ITEM_START = /^(\d+[.)] |\([a-z]\) |[*-] |Copyright (\(c\)|©|\d))/i;

/** Joins hard-wrapped lines, so that the text reflows to the screen's width. */
export function unwrapParagraphs(text: string): string {
  const paragraphs: string[][] = [[]];
  for (const line of text.split('\n').map(rawLine => rawLine.trim())) {
    if (line === '' || HORIZONTAL_RULE.test(line)) {
      paragraphs.push([]);
    } else if (ITEM_START.test(line)) {
      paragraphs.push([line]);
    } else {
      paragraphs[paragraphs.length - 1].push(line);
    }
  }
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join(' ').replace(/\s+/g, ' '))
    .join('\n\n');
}

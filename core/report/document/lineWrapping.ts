/** An upper bound, in em, for Roboto, Helvetica, Arial, DejaVu Sans and the system fonts of other scripts. */
function estimateWidth(character: string): number {
  if (character.length > 1) return 1.4;
  if (character >= '\u2190' && character <= '\u2BFF') return 1.4;
  if (character > '~' || 'mwMW@%'.includes(character)) return 1.02;
  if (' .,:;!il'.includes(character)) return 0.34;
  return character >= 'A' && character <= 'Z' ? 0.8 : 0.64;
}

const ASCII_WIDTHS = Array.from({length: 128}, (_, code) => estimateWidth(String.fromCharCode(code)));

/**
 * Breaks `text` into at least as many lines as a browser would at `maxWidthEm`. The lines concatenate to `text`.
 * The phones' PDF renderers run no script, so heights cannot be measured.
 */
export function wrapLines(text: string, maxWidthEm: number): string[] {
  const lines = [];
  let lineStartIndex = 0;
  let wordStartIndex = 0;
  let lineWidth = 0;
  let wordWidth = 0;
  for (let index = 0; index < text.length;) {
    const codePoint = text.codePointAt(index) ?? 0;
    const character = String.fromCodePoint(codePoint);
    const width = codePoint < ASCII_WIDTHS.length ? ASCII_WIDTHS[codePoint] : estimateWidth(character);
    if (character !== '\n' && lineWidth + width > maxWidthEm) {
      if (wordStartIndex === lineStartIndex) [wordStartIndex, wordWidth] = [index, 0];
      lines.push(text.slice(lineStartIndex, wordStartIndex));
      lineStartIndex = wordStartIndex;
      lineWidth = wordWidth;
    }
    index += character.length;
    lineWidth += width;
    wordWidth += width;
    if (character === ' ' || character === '\n') [wordStartIndex, wordWidth] = [index, 0];
    if (character === '\n') {
      lines.push(text.slice(lineStartIndex, index));
      [lineStartIndex, lineWidth] = [index, 0];
    }
  }
  lines.push(text.slice(lineStartIndex));
  return lines;
}

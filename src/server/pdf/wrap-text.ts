type MeasureText = (text: string) => number;

/** Composes accents, and replaces the narrow no-break space of French text and numbers, which the font lacks. */
export function normalizePdfText(text: string): string {
  return text.normalize('NFC').replaceAll('\u202f', '\u00a0');
}

/** Joins `parts` with `separator` into as few lines as fit `maxWidth`. A part is never split. */
function fillLines(parts: readonly string[], separator: string, maxWidth: number, measureText: MeasureText): string[] {
  const separatorWidth = measureText(separator);
  const lines: string[][] = [];
  let lineWidth = 0;
  for (const part of parts) {
    const line = lines.at(-1);
    const partWidth = measureText(part);
    if (line && lineWidth + separatorWidth + partWidth <= maxWidth) {
      line.push(part);
      lineWidth += separatorWidth + partWidth;
    } else {
      lines.push([part]);
      lineWidth = partWidth;
    }
  }
  return lines.map((line) => line.join(separator));
}

/** Breaks `text` at line breaks and spaces, and inside a word that is wider than `maxWidth`. Blank lines are dropped. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const splitLongWord = (word: string) =>
    measureText(word) > maxWidth ? fillLines([...word], '', maxWidth, measureText) : word;
  return normalizePdfText(text)
    .split(/[\r\n]+/)
    .flatMap((paragraph) => {
      const words = paragraph.split(/[ \p{Cc}]+/u).filter(Boolean);
      return fillLines(words.flatMap(splitLongWord), ' ', maxWidth, measureText);
    });
}

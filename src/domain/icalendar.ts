export const ICALENDAR_MIME_TYPE = 'text/calendar';

const MAX_LINE_OCTETS = 75;
const LINE_BREAK = '\r\n';

/** Escapes a TEXT value (RFC 5545, 3.3.11), which may hold no control character but a tab. */
export function escapeText(text: string): string {
  return (
    text
      .replace(/[\\;,]/g, '\\$&')
      .replace(/\r\n?|\n/g, '\\n')
      // biome-ignore lint/suspicious/noControlCharactersInRegex: the pattern exists to remove them
      .replace(/[\x00-\x08\x0b-\x1f\x7f]/g, '')
  );
}

function countUtf8Octets(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds between characters, so that no UTF-8 sequence is split (RFC 5545, 3.1). */
function foldLine(line: string): string {
  let foldedLine = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = countUtf8Octets(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += `${LINE_BREAK} `;
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine;
}

export function formatContentLines(lines: readonly string[]): string {
  return lines.map((line) => foldLine(line) + LINE_BREAK).join('');
}

/** Converts an ISO 8601 date or date-time to the basic format, without fractions of a second. */
export function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

export function formatUtcDateTime(instant: number): string {
  return toBasicFormat(new Date(instant).toISOString());
}

import { parseDecimal } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+−]?${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”]\s*)?)?)?`;
const PAIR_PATTERN = new RegExp(String.raw`^\(?${ANGLE}([NS])?[\s,;]+${ANGLE}([EWO])?\)?$`, 'i');
const MAP_LINK_PATTERN = /^(?:https?:.*?[@=]|geo:)(-?\d+\.\d+,-?\d+\.\d+)/;
/** "45,5" is one decimal number as likely as two integers, and "45,5,4" splits in two ways. */
const AMBIGUOUS_PATTERN = /^-?\d+,\d+(,\d+)?$/;

function parseAngle([degrees = '', minutes = '', seconds = '', hemisphere = '']: (string | undefined)[]): number {
  const magnitude =
    Math.abs(parseDecimal(degrees) ?? 0) + (parseDecimal(minutes) ?? 0) / 60 + (parseDecimal(seconds) ?? 0) / 3600;
  const isNegative = /^[-−]/.test(degrees) || /[SWO]/i.test(hemisphere);
  return isNegative ? -magnitude : magnitude;
}

/** Parses decimal degrees, degrees-minutes-seconds or a map link. Returns null when malformed or out of range. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = (MAP_LINK_PATTERN.exec(text.trim())?.[1] ?? text.trim()).replace(/\s+/g, ' ');
  const match = AMBIGUOUS_PATTERN.test(pair) ? null : PAIR_PATTERN.exec(pair);
  if (!match) return null;
  const lat = parseAngle(match.slice(1, 5));
  const lon = parseAngle(match.slice(5, 9));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function getCoordinates({ lat, lon }: { lat: number | null; lon: number | null }): Coordinates | null {
  return lat === null || lon === null || Number.isNaN(lat + lon) ? null : { lat, lon };
}

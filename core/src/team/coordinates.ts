import { parseDecimal, withPlainMinus } from '../shared/decimal';
import { isNowhere, type Point } from './site';

export type Axis = keyof Point;
export type TypedPoint = Record<Axis, string>;
export type CoordinateProblem =
  'blank' | 'unreadable' | 'latRange' | 'lngRange' | 'wrongAxis' | 'nowhere';

export const TYPED_COORDINATES_MAX_LENGTH = 100;

const LIMITS = { lat: 90, lng: 180 };
const HEMISPHERES = { lat: 'NS', lng: 'EW' };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const DEGREES_MINUTES_SECONDS = new RegExp(
  String.raw`^([+-]?)${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?$`,
);

/** Phones curl quotes as they are typed, and maps use primes. */
function tidy(typed: string): string {
  return withPlainMinus(typed)
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“„]|''/g, '"')
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function readDegrees(text: string): number | null {
  const match = DEGREES_MINUTES_SECONDS.exec(text);
  if (!match) return parseDecimal(text);
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(2)
    .map((part: string | undefined) => parseDecimal(part ?? '') ?? 0);
  if (minutes >= 60 || seconds >= 60) return null;
  return (
    (match[1] === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600)
  );
}

/** Six decimals are about ten centimetres. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6)) || 0;
}

/** Reads decimal degrees or degrees, minutes and seconds, with a sign or a compass letter. */
export function parseCoordinate(
  typed: string,
  axis: Axis,
): number | CoordinateProblem {
  if (typed.length > TYPED_COORDINATES_MAX_LENGTH) return 'unreadable';
  const text = tidy(typed);
  if (text === '') return 'blank';

  const letter = /^[NSEW]|[NSEW]$/.exec(text)?.[0] ?? '';
  const degrees = readDegrees(text.replace(letter, '').trim());
  // A minus and a letter together could mean either side.
  if (degrees === null || (letter && degrees < 0)) return 'unreadable';
  if (!HEMISPHERES[axis].includes(letter)) return 'wrongAxis';
  if (Math.abs(degrees) > LIMITS[axis]) return `${axis}Range`;
  return roundCoordinate(letter === 'S' || letter === 'W' ? -degrees : degrees);
}

/**
 * Reads both coordinates from one text, as maps copy them. A comma may part
 * the two or start the decimals, so the text has to split in exactly one way.
 */
export function parsePair(typed: string): Point | null {
  if (parseCoordinate(typed, 'lat') !== 'unreadable') return null;
  if (typed.length > TYPED_COORDINATES_MAX_LENGTH) return null;
  const text = tidy(typed);
  const readings: Point[] = [];
  for (const gap of text.matchAll(/ ?[,;] ?| /g)) {
    const lat = parseCoordinate(text.slice(0, gap.index), 'lat');
    const lng = parseCoordinate(text.slice(gap.index + gap[0].length), 'lng');
    if (typeof lat === 'number' && typeof lng === 'number')
      readings.push({ lat, lng });
  }
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

export type PointReading =
  | { point: Point; problems?: undefined }
  | { point?: undefined; problems: Partial<Record<Axis, CoordinateProblem>> };

/** The point in a form's two fields, or what is wrong with each. */
export function parsePoint(typed: TypedPoint): PointReading {
  // With the other field filled, "54, 68" is more likely a slip than a pair.
  const onlyText = [typed.lat, typed.lng].filter((text) => text.trim() !== '');
  const pair = onlyText.length === 1 ? parsePair(onlyText.join('')) : null;
  const lat = pair?.lat ?? parseCoordinate(typed.lat, 'lat');
  const lng = pair?.lng ?? parseCoordinate(typed.lng, 'lng');

  if (typeof lat === 'number' && typeof lng === 'number')
    return isNowhere({ lat, lng })
      ? { problems: { lat: 'nowhere' } }
      : { point: { lat, lng } };
  return {
    problems: {
      ...(typeof lat === 'string' && { lat }),
      ...(typeof lng === 'string' && { lng }),
    },
  };
}

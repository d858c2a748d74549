import type {Location} from './location.ts';

const MAX_TEXT_LENGTH = 10_000;
const MAX_LATITUDE = 90;

type Axis = keyof Location;

interface Angle {
  degrees: number;
  /** Null when the text has no hemisphere letter. */
  axis: Axis | null;
}

/** Rewrites the notations of NFKC text as `°`, `'`, `"`, `N`, `E` and `,`. */
const NOTATION_REPLACEMENTS: [RegExp, string][] = [
  [/北緯|緯度|\blat(?:itude)?/gi, 'N'],
  [/東經|經度|\b(?:longitude|long?|lng)/gi, 'E'],
  [/['’′]{2}|[”秒]/g, '"'],
  [/[’′分]/g, "'"],
  [/度/g, '°'],
  [/−/g, '-'],
  [/[、;/]/g, ','],
  [/[\s()[\]:=]+/g, ' '],
];

const DECIMAL = String.raw`\d{1,3}(?:\.\d+)?`;
const MAGNITUDE = `[+-]?${DECIMAL}(?: ?°(?: ?${DECIMAL} ?'(?: ?${DECIMAL} ?")?)?)?`;
const PAIR_PATTERNS = [
  new RegExp(`^(${MAGNITUDE})[ ,]+(${MAGNITUDE})$`),
  new RegExp(`^(${MAGNITUDE} ?[NSEW])[ ,]*(${MAGNITUDE} ?[NSEW])$`),
  new RegExp(`^([NSEW] ?${MAGNITUDE})[ ,]*([NSEW] ?${MAGNITUDE})$`),
];

const LINK_PATTERN = /(?:https?:\/\/|geo:)\S+/i;

/** The groups of each pattern hold a coordinate pair. Pins precede viewports, whose center can be streets away. */
const LINK_COORDINATE_PATTERNS = [
  // A Google Maps link also lists the places visited earlier; the selected one is last.
  /^.*!3d([-\d.]+)!4d([-\d.]+)/,
  /^(?=.*[?&]mlat=([-\d.]+))(?=.*[?&]mlon=([-\d.]+))/,
  /[?&](?:coordinate|destination|daddr)=([^&#]+)/,
  /[?&](?:q|query)=(?:loc:)?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /[?&]ll=([^&#]+)/,
  // geo:0,0?q=ADDRESS is a text search without coordinates.
  /^geo:(?!0,0\b)([-\d.]+),([-\d.]+)/i,
  /\/@([-\d.]+),([-\d.]+)/,
  /[?&](?:center|sll)=([^&#]+)/,
  /#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/,
];

/**
 * Reads a coordinate pair in either order, as decimal degrees or degrees-minutes-seconds, or a Google Maps, Apple
 * Maps, OpenStreetMap or geo: link that contains one. `locationSchema` checks the range.
 */
export function parseCoordinates(text: string): Location | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = text.normalize('NFKC');
  const link = LINK_PATTERN.exec(normalizedText)?.[0];
  return link === undefined ? parseCoordinatePair(normalizedText) : parseMapLink(link);
}

function parseMapLink(link: string): Location | null {
  const decodedLink = decodeLink(link);
  for (const pattern of LINK_COORDINATE_PATTERNS) {
    const match = pattern.exec(decodedLink);
    const location = match && parseCoordinatePair(match.slice(1).join(','));
    if (location) {
      return location;
    }
  }
  return null;
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A malformed escape in a place name does not affect unescaped coordinates.
    return link;
  }
}

function parseCoordinatePair(text: string): Location | null {
  const canonicalText = NOTATION_REPLACEMENTS.reduce(
    (currentText, [pattern, replacement]) => currentText.replace(pattern, replacement),
    text.toUpperCase(),
  ).trim();
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(canonicalText)).find((result) => result !== null);
  const [first, second] = match?.slice(1).map(parseAngle) ?? [];
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) {
    return null;
  }
  const isLongitudeFirst = first.axis === null ? Math.abs(first.degrees) > MAX_LATITUDE : first.axis === 'longitude';
  return isLongitudeFirst
    ? {latitude: second.degrees, longitude: first.degrees}
    : {latitude: first.degrees, longitude: second.degrees};
}

function parseAngle(text: string): Angle | null {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds > 60) {
    return null;
  }
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return {degrees: sign * (degrees + minutes / 60 + seconds / 3600), axis: parseAxis(text)};
}

function parseAxis(text: string): Axis | null {
  if (/[NS]/.test(text)) {
    return 'latitude';
  }
  return /[EW]/.test(text) ? 'longitude' : null;
}

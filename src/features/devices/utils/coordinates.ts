const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED = String.raw`([-+]?${DECIMAL})°?`;
/** A bare comma separates only numbers with decimal points: "53,54" is one number. */
const SEPARATOR = String.raw`(?:\s*;\s*|\s*,\s+|\s+|(?<=\.\d+),)`;
const SIGNED_PAIR = new RegExp(
  String.raw`^[(@]?\s*${SIGNED}${SEPARATOR}${SIGNED}\s*\)?$`,
);

const ANGLE = String.raw`${DECIMAL}(?:\s*°(?:\s*${DECIMAL}\s*['′’](?:\s*${DECIMAL}\s*(?:["″”]|''))?)?)?`;
/** "O" is east in German and west in Spanish; the app speaks German. */
const COMPASS_PAIRS = [
  String.raw`^(${ANGLE}\s*[NS])[\s,;]*(${ANGLE}\s*[EOW])$`,
  String.raw`^([NS]\s*${ANGLE})[\s,;]*([EOW]\s*${ANGLE})$`,
].map(pattern => new RegExp(pattern, 'i'));

function numberOf(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Degrees, perhaps with minutes and seconds, and a compass letter. */
function degreesOf(angle: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (
    angle.match(new RegExp(DECIMAL, 'g')) ?? []
  ).map(numberOf);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /[SW]/i.test(angle) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a position as map programs copy it: "53.5412, 9.9841" or 53°32'28.3"N 9°59'02.8"E. */
export function parseCoordinates(
  text: string,
): { lat: number; lng: number } | null {
  const typed = text.trim().replace(/−/g, '-');
  for (const pattern of [SIGNED_PAIR, ...COMPASS_PAIRS]) {
    const [, lat, lng] = pattern.exec(typed) ?? [];
    const read = pattern === SIGNED_PAIR ? numberOf : degreesOf;
    if (lat && lng) return { lat: read(lat), lng: read(lng) };
  }
  return null;
}

/** Six decimals are about ten centimetres. */
export function formatCoordinates(at: { lat: number; lng: number }): string {
  return `${at.lat.toFixed(6)}, ${at.lng.toFixed(6)}`;
}

const NUMBER = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)°?`;
/** A bare comma separates only numbers with decimal points: "53,54" is one number. */
const SEPARATOR = String.raw`(?:\s*;\s*|\s*,\s+|\s+|(?<=\.\d+),)`;
const PAIR = new RegExp(
  String.raw`^[(@]?\s*${NUMBER}${SEPARATOR}${NUMBER}\s*\)?$`,
);

/** Reads "lat, lng" as map programs copy it, with decimal points or commas. */
export function parseCoordinates(
  text: string,
): { lat: number; lng: number } | null {
  const [, lat, lng] = PAIR.exec(text.trim().replace(/−/g, '-')) ?? [];
  if (!lat || !lng) return null;
  return {
    lat: Number(lat.replace(',', '.')),
    lng: Number(lng.replace(',', '.')),
  };
}

/** Six decimals are about ten centimetres. */
export function formatCoordinates(at: { lat: number; lng: number }): string {
  return `${at.lat.toFixed(6)}, ${at.lng.toFixed(6)}`;
}

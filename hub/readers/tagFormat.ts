import type { TagFormat } from './settings';
import { Unreadable } from './sighting';

const USUAL_BYTES = 4;

/** An id as it is stored: text as it came, and every other format as upper-case hex. */
export function decodeTag(raw: string, settings: TagFormat): string {
  const { format, reverseBytes } = settings;
  if (format === 'text') return raw;
  const hex =
    format === 'hex' ? padded(raw, settings.bytes) : fromNumber(raw, settings);
  if (!hex) throw new Unreadable(`it is not an id in the format ${format}`);
  const id = Buffer.from(hex, 'hex');
  return (reverseBytes ? id.reverse() : id).toString('hex').toUpperCase();
}

/** Some readers drop leading zeros. */
function padded(raw: string, bytes = 0): string | undefined {
  const hex = raw.replace(/^0x|[\s:-]/gi, '');
  const length = Math.max(bytes, Math.ceil(hex.length / 2)) * 2;
  return /^[\da-f]+$/i.test(hex) ? hex.padStart(length, '0') : undefined;
}

function fromNumber(
  raw: string,
  { format, bytes = USUAL_BYTES }: TagFormat,
): string | undefined {
  const hex = numberOf(raw, format, bytes)
    ?.toString(16)
    .padStart(bytes * 2, '0');
  return hex?.length === bytes * 2 ? hex : undefined;
}

function numberOf(
  raw: string,
  format: TagFormat['format'],
  bytes: number,
): bigint | undefined {
  if (format === 'decimal') return /^\d+$/.test(raw) ? BigInt(raw) : undefined;
  if (format === 'rdm6300') return rdm6300(raw, bytes);
  return wiegand(raw, format === 'wiegand26' ? 26 : 34);
}

/** A version byte, the four bytes whose number is printed on the card, and the XOR of those five. */
function rdm6300(raw: string, bytes: number): bigint | undefined {
  if (!/^[\da-f]{12}$/i.test(raw)) return undefined;
  const sum = Buffer.from(raw, 'hex').reduce((xor, byte) => xor ^ byte);
  return sum === 0
    ? BigInt(`0x${raw.slice(0, 10).slice(-bytes * 2)}`)
    : undefined;
}

/** The whole frame as bits, or "facility,number". */
function wiegand(raw: string, bits: number): bigint | undefined {
  const [, facility, number] = /^(\d{1,5}),(\d{1,5})$/.exec(raw) ?? [];
  if (facility && number) {
    const fits =
      Number(facility) < 2 ** (bits - 18) && Number(number) < 2 ** 16;
    return fits ? BigInt(facility) * 65_536n + BigInt(number) : undefined;
  }
  if (raw.length !== bits || !/^[01]+$/.test(raw)) return undefined;
  const isEven = (half: string): boolean =>
    half.replaceAll('0', '').length % 2 === 0;
  const sound = isEven(raw.slice(0, bits / 2)) && !isEven(raw.slice(bits / 2));
  return sound ? BigInt(`0b${raw.slice(1, -1)}`) : undefined;
}

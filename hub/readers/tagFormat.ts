import type { TagFormat } from './settings';
import { Unreadable } from './sighting';

/** An id as it is stored: text as it came, and every other format as upper-case hex. */
export function decodeTag(
  raw: string,
  { format, bytes, reverseBytes }: TagFormat,
): string {
  if (format === 'text') return raw;
  const hex =
    format === 'hex'
      ? raw.replace(/^0x|[\s:-]/gi, '')
      : numberOf(raw, format)
          ?.toString(16)
          .padStart(bytes * 2, '0');
  if (
    !hex ||
    !/^([\da-f]{2})+$/i.test(hex) ||
    (format !== 'hex' && hex.length > bytes * 2)
  ) {
    throw new Unreadable(`it is not an id in the format ${format}`);
  }
  const id = Buffer.from(hex, 'hex');
  return (reverseBytes ? id.reverse() : id).toString('hex').toUpperCase();
}

function numberOf(
  raw: string,
  format: 'decimal' | 'wiegand26' | 'wiegand34',
): bigint | undefined {
  if (format === 'decimal') return /^\d+$/.test(raw) ? BigInt(raw) : undefined;
  return wiegand(raw, format === 'wiegand26' ? 26 : 34);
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

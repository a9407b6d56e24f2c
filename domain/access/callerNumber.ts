import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { normaliseValue } from './credentials';

/** With the trunk prefix, in a country that has one. */
function isWrittenNationally(number: PhoneNumber, digits: string): boolean {
  return (
    number.isValid() && number.formatNational().replace(/\D/g, '') === digits
  );
}

/**
 * In E.164 form, or unchanged if it is no number. Gateways often drop the plus, so bare
 * digits are an international number unless they are how `country` writes its own.
 */
export function callerNumber(text: string, country = ''): string {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const parse = (number: string): PhoneNumber | undefined =>
    parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  const written = normaliseValue('phone', text);
  const asWritten = parse(written);
  if (asWritten && isWrittenNationally(asWritten, written))
    return asWritten.number;

  const digits = /^(?:00)?([1-9]\d+)$/.exec(written)?.[1];
  const international = digits ? parse(`+${digits}`) : undefined;
  // Any ten digits after a 1 are possible in North America, a German mobile without its 0 too.
  const isInternational =
    international?.countryCallingCode === '1'
      ? international.isValid()
      : international?.isPossible();
  return (isInternational ? international : asWritten)?.number ?? text;
}

import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

// Apart from credentials.ts, so that the app's first load is spared the numbering plans.

/** In E.164 form, or unchanged if it is no number. Without a country it must be an international one. */
export function callerNumber(text: string, country = ''): string {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return (
    parsePhoneNumberFromString(text, { defaultCountry, extract: false })
      ?.number ?? text
  );
}

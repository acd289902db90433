// The full metadata validates digits as well as length, as the server does.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Address books wrap a copied number in directional marks. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Returns `input` in E.164, or null when it is not a valid number. `regionCode` is the device's
 * region, which supplies the country code of a national number.
 */
export function parsePhoneNumber(input: string, regionCode: string | null): string | null {
  const text = input.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').trim();
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  // People write "(+358) 40…", and "00" for "+" even where the region dials another prefix.
  const internationalText = text.replace(/^\(?(?:\+|00)(\d+)\)?/, '+$1');

  for (const candidate of [text, internationalText]) {
    const phoneNumber = parsePhoneNumberFromString(candidate, { defaultCountry, extract: false });
    if (phoneNumber?.isValid()) return phoneNumber.number;
  }
  return null;
}

/** "+358401234567" becomes "+358 40 1234567". */
export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

import {
  type CountryCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/** Mainland France and the overseas departments that share its ten-digit numbering plan. */
const FRENCH_REGIONS: CountryCode[] = ['FR', 'RE', 'YT', 'GP', 'MQ', 'GF'];

function findFrenchNumber(text: string): PhoneNumber | undefined {
  return FRENCH_REGIONS.map((defaultCountry) =>
    parsePhoneNumberFromString(text.trim(), { defaultCountry, extract: false }),
  ).find((number) => number?.isValid() && FRENCH_REGIONS.some((code) => code === number.country));
}

/** Returns `text` in E.164, or null if it is not a valid French number. */
export function parsePhone(text: string): string | null {
  return findFrenchNumber(text)?.number ?? null;
}

/** Returns a French number in its national format, and any other `text` unchanged. */
export function formatPhone(text: string): string {
  return findFrenchNumber(text)?.formatNational() ?? text;
}

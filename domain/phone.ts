// The "min" metadata checks lengths only, and accepts a Malaysian 011 number that is a digit short.
import {
  AsYouType,
  type CountryCode,
  findPhoneNumbersInText,
  getCountryCallingCode,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { normalizeTypedText } from './text';

export type Region = CountryCode;

export const DEFAULT_REGION: Region = 'MY';

export function resolveRegion(regionCode: string | null | undefined): Region | undefined {
  const upperCaseCode = regionCode?.trim().toUpperCase() ?? '';
  return isSupportedCountry(upperCaseCode) ? upperCaseCode : undefined;
}

/** Returns `input` in E.164 format, or null if it is not a valid number. */
export function normalizePhoneNumber(input: string, defaultRegion?: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    normalizeTypedText(input),
    resolveRegion(defaultRegion),
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns each valid number of an address-book field in E.164 format. A field can hold several. */
export function extractPhoneNumbers(field: string, defaultRegion: Region): string[] {
  const text = normalizeTypedText(field);
  const phones = text
    .split(/[/,;|&\n、]/)
    .flatMap((part) => normalizePhoneNumber(part, defaultRegion) ?? []);
  if (phones.length > 0) return phones;
  // The slower text search finds numbers that only words separate, or that contain a slash.
  return findPhoneNumbersInText(text, defaultRegion).map((match) => match.number.number);
}

export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function getPhoneRegion(phone: string): Region {
  return parsePhoneNumberFromString(phone)?.country ?? DEFAULT_REGION;
}

export function getCallingCode(region: Region): string {
  return `+${getCountryCallingCode(region)}`;
}

export interface PhoneInput {
  region: Region;
  text: string;
}

/**
 * Formats a partly typed number for a field that shows the calling code separately.
 * A complete international number replaces `region`.
 */
export function formatPhoneInput({ region, text }: PhoneInput): PhoneInput {
  const digits = parseIncompletePhoneNumber(normalizeTypedText(text));
  if (digits.startsWith('+')) {
    const phoneNumber = parsePhoneNumberFromString(digits);
    return phoneNumber?.country && phoneNumber.isValid()
      ? formatPhoneInput({ region: phoneNumber.country, text: phoneNumber.nationalNumber })
      : { region, text: new AsYouType().input(digits) };
  }
  if (digits.startsWith('0')) {
    // Formatting would restore a trailing ")" as soon as the user deleted it.
    return { region, text: new AsYouType(region).input(digits).replace(/[()]/g, '') };
  }

  // National formats require the trunk prefix, so digits without it use the international format.
  const callingCode = getCallingCode(region);
  const internationalText = new AsYouType().input(callingCode + digits);
  return { region, text: internationalText.slice(callingCode.length).trim() };
}

import { type Language, LANGUAGES } from '@domain/language';
import { getCallingCode, type Region, resolveRegion } from '@domain/phone';
import { foldText } from '@domain/text';
import { memoize } from 'es-toolkit/function';
// Hermes has no Intl.DisplayNames.
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import ms from 'i18n-iso-countries/langs/ms.json';
import zh from 'i18n-iso-countries/langs/zh.json';

const COUNTRY_DATA: Record<Language, { countries: Record<string, string | string[]> }> = {
  en,
  ms,
  zh,
  id,
};
/** Common names, where the library lists a formal name first. */
const COMMON_NAMES: Partial<Record<Language, Partial<Record<Region, string>>>> = {
  en: { CN: 'China', TW: 'Taiwan' },
  zh: { EH: '西撒哈拉', TW: '台湾' },
};
const PINNED_REGIONS: Region[] = ['MY', 'ID', 'SG', 'BN'];
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export interface Country {
  region: Region;
  name: string;
  callingCode: string;
  searchText: string;
}

export function getFlagEmoji(region: Region): string {
  return String.fromCodePoint(
    ...Array.from(region, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Matches a calling code, a region code, or a name in any of the four languages. */
export function searchCountries(query: string, language: Language): Country[] {
  const searchText = toSearchText(query);
  const isCallingCode = /^\+?\d+$/.test(searchText);
  return listCountries(language).filter((country) =>
    isCallingCode
      ? country.callingCode.startsWith(`+${Number(searchText)}`)
      : country.searchText.includes(searchText),
  );
}

const listCountries = memoize((language: Language): Country[] => {
  const collator = new Intl.Collator(language);
  const otherCountries = Object.keys(en.countries)
    .flatMap((regionCode) => resolveRegion(regionCode) ?? [])
    .filter((region) => !PINNED_REGIONS.includes(region))
    .map((region) => createCountry(region, language))
    .sort((first, second) => collator.compare(first.name, second.name));
  return [...PINNED_REGIONS.map((region) => createCountry(region, language)), ...otherCountries];
});

function createCountry(region: Region, language: Language): Country {
  const listNames = (code: Language): string[] =>
    [COMMON_NAMES[code]?.[region] ?? [], COUNTRY_DATA[code].countries[region] ?? []].flat();
  return {
    region,
    name: listNames(language)[0] ?? region,
    callingCode: getCallingCode(region),
    searchText: toSearchText([region, ...LANGUAGES.flatMap(listNames)].join('|')),
  };
}

function toSearchText(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

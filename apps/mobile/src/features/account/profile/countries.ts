import { COUNTRIES, isCountry, type Profile } from '@vpr/shared/accounts';
import { getLocales } from 'expo-localization';

const ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast', 'Côte d’Ivoire'],
  CZ: ['Czechia', 'Czech Republic'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'America', 'United States of America'],
};

const byName = new Intl.Collator('en');

export const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({
  value: code,
  label: name,
  aliases: ALIASES[code],
})).sort((a, b) => byName.compare(a.label, b.label));

/** A first guess from the device's region. American gyms load pounds. */
export function guessFromLocale(): Pick<Profile, 'country' | 'unit'> {
  const region = getLocales()[0].regionCode ?? '';
  return { country: isCountry(region) ? region : '', unit: region === 'US' ? 'lb' : 'kg' };
}

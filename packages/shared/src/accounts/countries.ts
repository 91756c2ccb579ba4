import names from 'countries-list/minimal/countries.en.min.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

const nameByCode = new Map(Object.entries<string>(names));

export const COUNTRIES: readonly Country[] = [...nameByCode].map(([code, name]) => ({
  code,
  name,
}));

export function isCountry(code: string): boolean {
  return nameByCode.has(code);
}

export function countryName(code: string): string {
  return nameByCode.get(code) ?? code;
}

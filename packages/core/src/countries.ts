import { countries } from "countries-list";

export type Country = { code: string; name: string };

/** By ISO 3166 alpha-2 code. */
export const COUNTRIES: Country[] = Object.entries(countries).map(([code, { name }]) => ({
  code,
  name,
}));

const NAMES = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

export function isCountryCode(code: string): boolean {
  return NAMES.has(code);
}

export function countryName(code: string): string {
  return NAMES.get(code) ?? code;
}

import { COUNTRIES, type Country, matchKey } from "@sidejudge/core";

const BY_NAME = COUNTRIES.map((country) => ({ ...country, key: matchKey(country.name) })).sort(
  (a, b) => (a.key < b.key ? -1 : 1),
);

/** The country with that code first, then names that start with the text, then that hold it. */
export function findCountries(text: string): Country[] {
  const typed = matchKey(text);
  return [
    ...new Set([
      ...BY_NAME.filter(({ code }) => code.toLowerCase() === typed),
      ...BY_NAME.filter(({ key }) => key.startsWith(typed)),
      ...BY_NAME.filter(({ key }) => key.includes(typed)),
    ]),
  ];
}

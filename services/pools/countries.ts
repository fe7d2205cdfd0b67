import { getCountryDataList } from "countries-list";

const COUNTRIES = getCountryDataList().sort((a, b) => (a.name < b.name ? -1 : 1));

/** Offered before anything is typed: where most private pools are. */
const COMMON = ["AU", "CA", "FR", "ES", "GB", "US"];
const MOST_MATCHES = 12;

const folded = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f.]/g, "")
    .trim()
    .toLowerCase();

export const countryName = (code: string | null) => COUNTRIES.find(({ iso2 }) => iso2 === code)?.name;

/** Finds a country by the start of any word in its English name, its own name, a nickname such as UK, or its code. */
export function findCountries(typed: string) {
  const start = folded(typed);
  if (start === "") return COUNTRIES.filter(({ iso2 }) => COMMON.includes(iso2));
  return COUNTRIES.filter(({ name, native, iso2, alias = [] }) =>
    [name, native, iso2, ...alias].some((known) => ` ${folded(known)}`.includes(` ${start}`)),
  ).slice(0, MOST_MATCHES);
}

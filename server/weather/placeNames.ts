const ZIP_PLUS_FOUR = /^(\d{5})\d{4}$/;
const UK_POSTCODE = /^(([A-Z]{1,2}\d\d?)[A-Z]?)(\d[A-Z]{2})$/;
const CANADIAN_POSTCODE = /^([A-Z]\d[A-Z])(\d[A-Z]\d)$/;

const compact = (postcode: string) => postcode.toUpperCase().replace(/[\s-]/g, "");
const isPostcode = (name: string) => /\d/.test(name) && !/\p{L}{4}/u.test(name);

/** What to ask the geocoder, best first. It knows many postcodes only by their first part. */
export function namesToSearch(typed: string): string[] {
  const name = typed.normalize("NFKC").trim().replace(/\s+/g, " ").toUpperCase();
  const code = compact(name);
  const spelled = (pattern: RegExp, ...forms: string[]) => [
    ...new Set(forms.map((form) => code.replace(pattern, form))),
  ];
  if (ZIP_PLUS_FOUR.test(code)) return spelled(ZIP_PLUS_FOUR, "$1");
  if (UK_POSTCODE.test(code)) return spelled(UK_POSTCODE, "$1 $3", "$1", "$2");
  if (CANADIAN_POSTCODE.test(code)) return spelled(CANADIAN_POSTCODE, "$1 $2", "$1");
  if (isPostcode(name)) return [name];
  // A town typed with its postcode ("Austin, TX 78701") is found by the town.
  const town = name.replace(/,? ?\S*\d\S*/g, "").trim();
  return town.length > 1 ? [town] : [];
}

/** The geocoder matches by prefix, so SW1 also finds SW19. A postcode must match whole. */
export const isMatch = (name: string, postcodes: string[]) =>
  !isPostcode(name) || postcodes.some((postcode) => compact(postcode) === compact(name));

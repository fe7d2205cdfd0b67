import type { ProductType, ReadingKey } from "@/engine";

/** What owners call each reading. */
export const READING_NAMES: Record<ReadingKey, string> = {
  fc: "chlorine, free chlorine, free available chlorine, fc, fac, cl, chlor",
  cc: "combined chlorine, cc, chloramine",
  br: "bromine, br",
  ph: "ph, p h, acidity",
  ta: "alkalinity, total alkalinity, ta, alk",
  ch: "calcium, calcium hardness, hardness, total hardness, ch",
  cya: "stabilizer, cya, cyanuric acid, cyanuric, isocyanuric acid, conditioner, chlorine stabilizer, liquid stabilizer",
  salt: "salt, salinity",
  borate: "borate, boric acid, boron",
  tempC: "temperature, temp",
};

/** What owners call each product. Stabilizer and salt go by their readings' names. */
export const PRODUCT_NAMES: Record<Exclude<ProductType, ReadingKey>, string> = {
  liquid_chlorine: `liquid chlorine, bleach, chlorine bleach, clorox, sodium hypochlorite, liquid shock,
    chlorinating liquid, liquid, lc`,
  trichlor_tab: "tablet, tab, puck, trichlor, tri chlor, chlorine tablet, chlorine tab, chlorine puck, chlorine stick",
  cal_hypo: "cal hypo, calhypo, calcium hypochlorite",
  dichlor: "dichlor, di chlor, chlorine granule, granular chlorine, chlorine powder, powdered chlorine",
  muriatic_acid: "muriatic acid, muriatic, hydrochloric acid, hydrochloric, hcl, liquid acid",
  dry_acid: "dry acid, powder acid, granular acid, sodium bisulfate, bisulfate, ph minus, ph decreaser, ph reducer",
  baking_soda: `baking soda, sodium bicarbonate, bicarbonate, bicarb, bicarb soda, alkalinity increaser,
    alkalinity booster, alkalinity plus, ta plus`,
  soda_ash: "soda ash, washing soda, sodium carbonate, ph plus, ph increaser",
  borax: "borax",
  calcium_chloride: `calcium chloride, calcium increaser, hardness increaser, calcium hardness increaser,
    hardness plus, calcium plus, calcium booster`,
  bromine_tab: "bromine tablet, bromine tab, bromine puck, bcdmh",
  sodium_bromide: "sodium bromide, bromide, bromine booster",
  mps: "non chlorine shock, chlorine free shock, mps, monopersulfate, potassium monopersulfate, oxidizer, oxone",
};

/** Products known only by how they are asked for: "pH Up" is one where it can't be "bring pH up". */
export const IMPLIED_PRODUCTS: { type: ProductType; phrases: string }[] = [
  { type: "soda_ash", phrases: "much|of ph up" },
  {
    type: "dry_acid",
    phrases:
      "much|of|dry|powder|powdered|granular ph down, ph down powder|granules, ph|acid ... dry stuff|kind|one, dry stuff|kind ... ph",
  },
  { type: "cal_hypo", phrases: "many .. pounds|lb|lbs|bags|kg|grams .. shock, much powder|powdered|granular shock" },
  { type: "cal_hypo", phrases: "48|53|65|68|70|73 %|percent shock|chlorine" },
];

/** A chemical that is named only to rule it out, or in passing. */
export const SET_ASIDE = `instead|place of {product} $, instead|place of the|my {product} $, not {product} $,
  not the|my {product} $, out of {liquid_chlorine}|{muriatic_acid}|{soda_ash} $, no {liquid_chlorine}|{muriatic_acid} $,
  going salt $, liquid stabilizer $`;

/** With no chemical named, these mean chlorine. */
export const ABOUT_CHLORINE = "jug, many|#|two|three|half|in jugs, whole|entire gallon, {rescue}, # %|percent, 12.5";

/** Whether a term names a reading or a product. */
export const isChemistry = (name: string) =>
  name === "acid" || Object.hasOwn(READING_NAMES, name) || Object.hasOwn(PRODUCT_NAMES, name);

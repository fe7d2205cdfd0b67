import { KILOGRAMS_PER, LITRES_PER } from "@/engine";

/** How owners write each unit after a number. Longer names come before those that they start with. */
export const AMOUNT_UNITS = {
  ukGal: "uk|imperial|imp gal|gallon|gallons",
  gal: "gal, gals, gallon, gallons, us gal|gallon|gallons",
  L: "l, ltr, ltrs, liter, liters",
  mL: "ml, mls, milliliter, milliliters",
  cubicMetre: "cubic meter|meters|metre|metres, kl",
  quart: "qt, quart, quarts",
  pint: "pint, pints",
  cup: "cup, cups",
  flOz: "fl|fluid oz|ounce|ounces, floz",
  tbsp: "tbsp, tablespoon, tablespoons",
  tsp: "tsp, teaspoon, teaspoons",
  oz: "oz, ounce, ounces",
  lb: "lb, lbs, pound, pounds",
  kg: "kg, kgs, kilo, kilos, kilogram, kilograms",
  g: "g, gram, grams",
  jug: "jug, jugs, bottle, bottles",
  bag: "bag, bags, box, boxes",
  scoop: "scoop, scoops, capful, capfuls, handful, handfuls",
  tablet: "{trichlor_tab}, {bromine_tab}",
};
export type AmountUnit = keyof typeof AMOUNT_UNITS;

export const LITRES_IN: Partial<Record<AmountUnit, number>> = {
  ...LITRES_PER,
  quart: LITRES_PER.gal / 4,
  pint: LITRES_PER.gal / 8,
  cubicMetre: 1000,
};
export const KILOGRAMS_IN: Partial<Record<AmountUnit, number>> = KILOGRAMS_PER;

/** Words that make up a count before a unit. Those worth nothing only join the others. */
// prettier-ignore
export const NUMBER_WORDS: Record<string, number> = {
  a: 0, an: 0, each: 0, and: 0, of: 0, whole: 0, full: 0, entire: 0, more: 0, extra: 0, another: 1,
  tenth: 0.1, tenths: 0.1, quarter: 0.25, quarters: 0.25, third: 1 / 3, thirds: 1 / 3, half: 0.5,
  one: 1, two: 2, couple: 2, three: 3, four: 4, five: 5, six: 6, seven: 7,
  eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40,
  fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100, k: 1000, thousand: 1000,
};

/** Words that may stand between a number and those that say what it is. */
export const PADDING = `a, an, the, my, our, this, it, level, levels, pool, water, ppm, point, points, about, around, like,
  roughly, maybe, say, just, only, barely, back`;

const MOVE_TO = "raise|lower|nudge|bring|get|take|drop|bump|knock|push .. {reading} .. to $";

/** The words around a number that say what it is beyond doubt. */
export const FIGURE_CUES = {
  oneNumber: "^ # $|#|k|thousand|more|whole|full|extra, ^ # and a half",
  multiplier: "k, hundred, thousand, quarters, thirds",
  justOne: "a, an, each, whole, full, entire",
  oftenNoNumber: "^ one|half|nothing|none $",
  neverLevel: "{youngster} is|are|turns|aged $, step|round|{rescue}|on|^ day $, step $",
  counted: `amounts, doses, things, steps, chemicals, products, tests, numbers, times, minutes, hours, days, weeks, months,
    years, people, kids, guests, dogs, dollars, psi, rpm`,
  wanted: `^|just|please|wanna ${MOVE_TO}, want|need|like to ${MOVE_TO}`,
  tabletSize: "1|3 inch|in $",
  denied: "not|isnt $, not|than the|my $, instead|place of $, instead|place of my|the .. $, rather than $",
  /** A percentage that is no strength. */
  otherShare: "{cell}|output|drain|drained|replace|replaced|pump|humidity .. $, by|im $",
  shareOf: "chance, sure, more, less, extra, off, output, water, of .. {water}",
  describes: "{product} $, {product} is|are $, {product} is|are only|the $",
  /** After a name: it has a number of its own. */
  ownNumber: "is|at|of|reads|was #, is|tested|reads at|only|about #",
  newClause: "and, but, so, how, what, to, for, in, will, would, raise, lower, do, #",
  container:
    "jug, jugs, bottle, bottles, bag, bags, box, boxes, carboy, carboys, pouch, drum, drums, container, containers",
  holds: "jug|jugs|bottle|bottles|bag|bags|container|containers is|are|hold|holds $, comes|come|sold in $",
  retested: "{reading}|it|test .. is|at|reads|shows .. #, {reading}|its|now|still #, its at|only #",
  pastTime: "yesterday, ago, last week|weekend|month|year|night|time, other day",
  rate: "per|treats|every|each $, treats up to $",
  poured: "added|poured|dumped|threw|tossed|used .. $, already|just|ive|weve put .. $, ^ i|we put .. $",
};

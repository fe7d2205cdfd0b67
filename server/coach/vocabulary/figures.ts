/** How owners write each unit after a number. Longer names come before those that they start with. */
export const AMOUNT_UNITS = {
  ukGal: "uk|imperial|imp gal|gallon|gallons",
  gal: "gal, gals, gallon, gallons, us gal|gallon|gallons",
  L: "l, ltr, liter, liters",
  mL: "ml, mls, milliliter, milliliters",
  cubicMetre: "cubic meter|meters|metre|metres",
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
  bag: "bag, bags, box, boxes, scoop, scoops",
  tablet: "{trichlor_tab}, {bromine_tab}",
};
export type AmountUnit = keyof typeof AMOUNT_UNITS;

/** Words that make up a count before a unit. Those worth nothing only join the others. */
// prettier-ignore
export const NUMBER_WORDS: Record<string, number> = {
  a: 0, an: 0, and: 0, of: 0, whole: 0, full: 0, entire: 0, more: 0, extra: 0, another: 1,
  quarter: 0.25, quarters: 0.25, half: 0.5, one: 1, two: 2, couple: 2, three: 3, four: 4, five: 5, six: 6, seven: 7,
  eight: 8, nine: 9, ten: 10, twelve: 12, fifteen: 15, twenty: 20, thirty: 30, forty: 40, fifty: 50,
  k: 1000, thousand: 1000,
};

const MOVED = "went|gone|dropped|fell|fallen|rose|risen|climbed|jumped|crept|shot|spiked|crashed|drifted|came|got";

/** The words around a number that say what it is. */
export const FIGURE_CUES = {
  oneNumber: "^ # k|thousand|more|whole|full|extra, ^ # and a half, ^ # #",
  otherUnit: `day, days, hour, hours, h, minute, minutes, min, mins, week, weeks, month, months, year, years, yo, am, pm,
    inch, inches, ft, foot, feet, mm, cm, m, x, people, kids, times, psi, rpm, hp, th, st, nd, rd, dollars, ppb`,
  target: `to|reach|hit|target|targeting $, to|target about|around|of|is $, reach|hit|target|want .. {reading} of|$ $,
    to {reading} $, want ... at $, aim|aiming|shooting for $`,
  shift: "by $, by about|around $, {raise}|{lower}|boost .. {reading}|it $",
  sameReading: "from|to|by|reach|hit|its $, it .. is|at|reads $, to|by about|around $",
  past: `${MOVED} .. to|by $, is|its up|down to|by $`,
  pastSpan: `${MOVED} .. from # .. to`,
};

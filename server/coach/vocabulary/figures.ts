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

/** The words around a number that say what it is. */
export const FIGURE_CUES = {
  oneNumber: "^ # $|#|k|thousand|more|whole|full|extra, ^ # and a half",
  multiplier: "k, thousand, quarters",
  justOne: "a, an, whole, full, entire",
  otherUnit: `%, percent, day, days, hour, hours, h, minute, minutes, week, weeks, month, months, year, years, yo, am,
    pm, inch, inches, ft, foot, feet, mm, cm, m, x, people, kids, of us, times, psi, rpm, hp, th, st, nd, rd, dollars,
    ppb`,
  /** Besides filler, these may stand between a reading's name and its number. */
  links: `add, read, level, test, show, measure, check, result, number, raise, lower, rise, drop, down, reach, hit,
    target, goal, ppm, sit, stuck, morning, tonight, under, below, above, high, low, bring, current, keep, sink, time,
    last, roughly, pool, hot tub, water, strip, kit, aim, approx, near, jump`,
  /** Without one of these, "1 to 3" is not a request. */
  wish: `{howmuch}, get, bring, take, make, put, push, bump, boost, {raise}, {lower}, drop, want, wanna, need, like,
    prefer, goal, target, reach, ^ {reading} to|up|down`,
  target: `to|reach|hit|target|targeting|goal $, to|target|goal about|around|of|is $, to {reading} $,
    make .. it|{reading} $, reach|hit|target|goal|want .. {reading} of|$ $,
    want|like|prefer|need .. {reading}|it .. at|around|be $, aim|aiming|shooting for $, be|up at|to .. $,
    rather|prefer|want|like .. at $`,
  shift: "by|add $, by about|around $, {raise}|{lower}|boost|bump .. {reading}|it $|up $",
  down: "{lower}, drop, down",
  sameReading:
    "from|to|by|add|reach|hit|its $, it .. is|at|reads $, im|rather|prefer|want|like .. at $, to|by about|around $",
  moved: "{moved} to|by $, {moved} up|down|back .. to|by $, is|its up|down to|by $",
  movedSpan: "{moved} .. from # .. to",
};

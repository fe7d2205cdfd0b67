import { KILOGRAMS_PER, LITRES_PER, type ReadingKey } from "@/engine";

/** How owners write each unit after a number. Longer names come before those that they start with. */
export const AMOUNT_UNITS = {
  ukGal: "uk|imperial|imp gal|gallon|gallons",
  gal: "gal, gals, gallon, gallons, us gal|gallon|gallons",
  L: "l, ltr, ltrs, liter, liters",
  mL: "ml, mls, milliliter, milliliters",
  cubicMetre: "cubic meter|meters|metre|metres, m 3, kl",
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
  eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12, fifteen: 15, sixteen: 16, twenty: 20, thirty: 30, forty: 40,
  fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100, k: 1000, thousand: 1000,
};

/** The span in which owners speak of each reading, which tells what a number with no name belongs to. */
export const USUAL_LEVELS: Partial<Record<ReadingKey, [number, number]>> = {
  fc: [0, 30],
  br: [0, 20],
  ph: [6, 9],
  ta: [20, 300],
  ch: [50, 1200],
  cya: [20, 200],
  salt: [500, 7000],
};

const ROUGHLY = "about|around|like|roughly|maybe|say";

const MOVE = "{raise}|{lower}|boost|bump|lift|hike|nudge|knock|cut";

/** All that may join a verb to its reading. In "I want to swim, FC 18", the 18 is no aim. */
const OWN = "the|my|our|your|this|that|its|a|up|down|pool|pools";

const COUNT_CUES = {
  oneNumber: "^ # $|#|k|thousand|more|whole|full|extra, ^ # and a half",
  multiplier: "k, hundred, thousand, quarters, thirds",
  justOne: "a, an, each, whole, full, entire",
  tabletSize: "1|3 inch|in $",
  denied: "not|isnt $, not|than the|my $, instead|place of $, instead|place of my|the .. $, rather than $",
  /** Only in a request is a number in words taken for a level. */
  request: `{howmuch}, ^ get|bring|take|bump|{raise}|{lower}|from|plus|up|top|knock|drop|push|boost,
    what|whats .. add|pour|takes|gets, from .. to #, aim, aiming, target, want, id like, need .. ppm, tenths,
    ^ .. {dosed} up|down|to|by`,
  scaled: "#|a|one hundred|thousand|tenth|tenths $, # k $",
  tens: "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety $",
  beforeLevel: "{reading}|from|plus|reads $, {dosed} ... is|at|to|by|reads|of|from|reach|hit|up $, # $",
};

const QUANTITY_CUES = {
  labelStrength: "5.25, 8.25, 12.5, 14.5, 31.45",
  soldByStrength: "chlorine, acid, {liquid_chlorine}, {muriatic_acid}, {cal_hypo}, {dichlor}, stuff, strength",
  /** A percentage that is no strength. */
  otherShare: "{cell}|output|drain|drained|replace|replaced|pump|humidity .. $, by|im $",
  shareOf: "chance, sure, more, less, extra, off, output, water, of .. {water}",
  describes: "{product} $, {product} is|are $, {product} is|are only|the $",
  newClause: "and, but, so, how, what, to, for, in, will, would, raise, lower, do, #",
  container: "jug, jugs, bottle, bottles, bag, bags, box, boxes, carboy, carboys, drum, drums, container, containers",
  holds: "jug|jugs|bottle|bottles|bag|bags|container|containers is|are|hold|holds $, comes|come|sold in $",
  retested: "{reading}|it|test .. is|at|reads|shows .. #, {reading}|its|now|still #, its at|only #",
  /** The unit after "hardness to 400, pounds?" is that of the answer. */
  aimed: "{reading} to|by|reads|at $, ^|{reading} up|down to|by $",
  rate: "per|treats|every|each $, treats up to $",
  poured: "added|poured|dumped|threw|tossed|used .. $, already|just|ive|weve put .. $, ^ i|we put .. $",
};

const NAMING_CUES = {
  levelUnit: "ppm, point, points, parts",
  movesOn: "up|down to #",
  degrees: "degrees, f, c, out, outside",
  otherUnit: `day, days, hour, hours, h, minute, minutes, week, weeks, month, months, year, years, yo, am, pm, inch,
    inches, ft, foot, feet, mm, cm, m, x, people, kids, of us|them|those|these, times, psi, rpm, hp, th, st, nd, rd,
    dollars, ppb, tests, strips, readings, oclock`,
  otherLevel: `total chlorine $, total chlorine is|of|at|reads $, total|tc|tds $, total|tc|tds is $,
    ^ m|x $, {rescue}|on|^ day $, round|step $`,
  warmth: "water is|at $, water is still|about|around $, waters .. $",
  /** Besides filler, these may stand between a reading's name and its number. */
  links: `add, read, level, test, show, measure, check, result, number, raise, lower, rise, drop, down, reach, hit,
    target, goal, ppm, sit, stuck, morning, tonight, under, below, above, high, low, bring, current, keep, sink, time,
    last, roughly, pool, hot tub, water, strip, kit, aim, approx, near, jump, extra, barely, register, hover, nearly,
    closer, nearer, worth, run, move, bump, boost, plus, lift, hike, nudge, knock, push, gain`,
  /** After a name: it has a number of its own. */
  ownNumber: "is|at|of|reads|was #, is|tested|reads at|only|about #",
  nameFollows: "much|many {dosed} $, for|with|and|given|have|got $, for|with|and|have a|my $",
  surelyLevel: `reach|hit|target $, get|bring|take|raise|lower|bump|push it|that .. to|by $, get|bring to $,
    aim|aiming|shooting for $, want|like|need|keep|run|hold it at|around $, want|wants $, better|happier at $,
    measured|tested|reads $, to|wanna be at $, plus|goal|gain $, id|would like $,
    get|gets|take|takes|bring|brings me|us .. $, from ... to $, to sit|run|stay|hold|land at|on $, top .. up to $,
    it up to|by $, shoot for $, to|wanna see $, bags|pounds|lbs|jugs to $, nudge|lift|hike it .. to|by $,
    {cell} needs|likes $`,
  sameReading: `came out|back $, came out|back at|as $,
    to|its|have|got|tested|measured|reads|read|showing|currently $, im|its|shes|hes|were .. at $,
    it|strip|kit|test|reading .. is|at|says|shows $, its ${ROUGHLY}|only $, tested|sitting|currently|stuck at|on $,
    ^ at $`,
  readingAfter: "now, currently, right now, at the moment, this morning",
  purpose: "{howmuch} ... to .. $",
  /** A number that carries on from the one before it. */
  runsOn: `^|ppm to|from|was $, ^|ppm up|down to $, ^ .. now|today|its $, ^ .. now|today .. is|at|reads|its $,
    ^ .. want|like|need|get|bring|raise|lower it .. $, ^ .. should be $`,
};

const ROLE_CUES = {
  /** Without one of these, "1 to 3" is not a request. */
  wish: `{howmuch}, ${MOVE}, get, bring, take, make, put, push, drop, drain, want, wants, wanted, wanna,
    {reading} up|down #, need, needs, like, prefer, goal, target, reach, aim, aiming, short, needed, required, amount,
    ^ enough, per #, ^|to add, to go|hit, top .. up, from .. to #, {reading} to|by #, ^ .. {dosed} up|down to,
    ^ {dosed} up|down|for, ^ {reading} # to # $, ^ cups|pounds|lbs|ounces|jugs of, bags|pounds|lbs|jugs to #,
    what|whatll .. takes|gets|brings|puts|raises, plus #, ^ by|to|up .. #, ^ # .. to #, the|my pour, it up to|by #,
    shooting for`,
  target: `to|reach|hit|target|targeting|goal|want|wants $, {cell} needs|likes $,
    to|target|goal|want ${ROUGHLY}|of|is $, to {reading} $, to a|an {reading} of $, be at {reading} $, to at least $,
    reach|hit .. minimum|level|target of $,
    make|makes it|{reading} $, make ${OWN} {reading} $, need {reading} $, land|end|finish on|at $, end up on|at $,
    reach|hit|target|goal|want {reading} of|$ $, reach|hit|target|goal|want ${OWN}|an|is {reading} of|$ $,
    want|wants|like|prefer|need|keep .. {reading}|it .. at|around|near|nearer|be $, aim|aiming|shooting for $, up at $,
    id|would like $, rather|prefer|want|wanna|like|better|happier .. at $, to be|run|sit|stay at|around|$ $,
    to go above|over|past $, to|wanna see $, wanna be $`,
  targetAfter: "is the|my minimum, wanted, desired, is the|my goal|target|aim, goal|target $, would be nice|good|ideal",
  ideal: "should|to be $, should|to be at|around|about $, should .. be $",
  shift: `by|plus|add|extra|another|additional|up|down|gain|per|short $, by ${ROUGHLY} $, ${MOVE} $,
    ${MOVE}|drop|move {reading}|it|{water} $, ${MOVE}|drop|move ${OWN} .. {reading}|{water} $`,
  shiftAfter: `short, ppm worth|short, ppm in|equals, more, extra, less,
    ppm|point|points more|higher|lower|increase|rise|bump|boost|lift|raise|drop, higher, lower $|how`,
  needed: "need|needs $, to get $",
  doseFor: `{howmuch}|needed|amount|enough ... for|per|equals|gives|makes $, ^ {dosed} for $, i need|add for $,
    {howmuch} ... for|gives a|each|every|me $`,
  start: "from $, from about|around|like $, brings|takes|gets $",
  given: "if|with|when|and .. $, is|its|im at $",
  lowering: `{howmuch}, {lower}, {acid}, {muriatic_acid}, bring, get, take, knock, want, need, drain,
    from|for # down to, ^ {reading}|# down`,
  up: "{raise}, up, boost, bump, add, extra, higher, more",
  lowered: "{lower}|drop|knock it|that .. $, {lower}|drop to|by $, get|bring|take .. down .. $",
  down: "{lower}, drop, down, knock, acid, cut, less",
  moved: `{moved} to|by $, {moved} up|down $, {moved} up|down|back .. to|by $, is|its up|down|back to|by $,
    {moved} .. from # .. to $, keeps|always .. to $,
    swings|swung|bounces|ranges|varies|changed|moved|increased|decreased|slid|sank|dipped ... to $`,
  toBeMoved: `to|should|must|wanna go|come .. to|by $, to|should|must|wanna go|come up|down $,
    to|^ go|come .. from # .. to $, {howmuch} .. {dosed} gets|drops ... $`,
  past: `was|were|had $, was|were|had at|only|${ROUGHLY} $, used to be $`,
  pastTime: "yesterday, ago, last week|weekend|month|year|night|time, other day",
  present: "now, today, actually, currently, retest, retested, sorry, mean, meant",
};

/** The words around a number that say what it is. */
export const FIGURE_CUES = { ...COUNT_CUES, ...QUANTITY_CUES, ...NAMING_CUES, ...ROLE_CUES };

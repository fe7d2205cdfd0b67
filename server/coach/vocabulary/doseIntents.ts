import type { Units } from "@/engine";
import { FIGURE_CUES } from "./figures";
import type { IntentRule } from "./intentRule";

export const AMOUNT_WORDS = `gallon, gal, liter, ml, jug, bottle, bag, cup, pound, lb, oz, ounce, fl, kg, gram, quart,
  scoop, tablespoon, teaspoon, half, quarter, percent, strength, metric, measure, add, raise, lower, drop, bring,
  boost, bump`;

export const UNIT_NAMES = "ounces|oz|cups|ml|liters|gallons|quarts|grams|pounds|lbs|kg|metric";
const NOT_AN_AMOUNT =
  "cost, costs, price, is too much, how many hours|days|minutes|times|people|years|weeks, how much time|longer";

export const DOSE_RULES: IntentRule[] = [
  {
    intent: "whatIf",
    cues: [
      {
        all: [
          "{dosed}, jug, jugs, %, whole|entire gallon",
          `will, would, does, if, happens, effect, enough, too much, oops, accidentally, mistake, where, equal, equals,
          equivalent, many ppm, whatll, what did that, gets me, raises, adds, drops, lowers, overshoot, going to,
          how much is, jug in ${UNIT_NAMES}, sound|sounds right, should i $, get away with, too many,
          worth, in ppm, ppm from|in|per, good for`,
        ],
        figure: "amount",
        unless: `how long, how many #, how much of .. #, {howmuch} {dosed} .. need|should|to, how much more, jugs are,
          many jugs|bags|bottles`,
      },
    ],
    covers: `effect, affect, change, rise, enough, end, move, shock, full, land, oops, accidentally, mistake, instead,
      overkill, overshoot, away, store, sound, ${AMOUNT_WORDS}`,
  },
  {
    intent: "drain",
    cues: [
      {
        all: [
          `{howmuch}|percent|percentage|fraction ... drain|replace|dump|dilute|swap|exchange,
          fraction|percent|share of .. water`,
          "water, pool, drain, gallons, liters",
        ],
        unless: "dump in, {howmuch} {product}, can i",
      },
    ],
    covers: `drain, change, dilute, exchange, refill, empty, percentage, fraction, down, reach, ${AMOUNT_WORDS}`,
  },
  {
    intent: "dose",
    cues: [
      { all: [], figure: "aim", unless: "^ why" },
      { all: ["{howmuch}", "{dosed}, jugs, {rescue}, %, # percent, 12.5"], unless: `^ why, ${NOT_AN_AMOUNT}` },
      {
        all: [
          `^ .. how much $|then|now|exactly|of, how much of each|everything, todays dose|doses,
          how much|many .. should|do|to|would|will .. add|need|pour|use|put`,
        ],
        unless: NOT_AN_AMOUNT,
      },
      {
        all: [
          `todays|dose|amount|number|plans .. in .. ${UNIT_NAMES}, {dosed} amount, the|my pour $|today|with|for, jugs to get|reach,
        redo|recalculate .. {dosed}|dose|plan, least {product}, what gets|brings|puts|fixes .. {reading} back|up|down,
        whole|full|half|one .. jug|gallon .. or .. half|whole|full|two|more|less`,
        ],
      },
      {
        all: ["do|should i|we .. need|add .. {dosed} today|tonight|now|right, can i|we skip .. {product} $|today"],
        unless: "why, when, where, how, morning",
      },
      {
        all: ["do i|we .. need any|some|it $, need ... do i|we $", "{dosed}"],
        unless: "what, why, vinyl, liner, indoor, {hottub}, {borate}",
      },
      {
        all: ["what to pour|add $|today|now, amounts, take to get|make .. swimmable|balanced"],
        unless: "{dosed}, exact",
      },
      {
        all: [
          `do|should i|we .. need|add|put|adding|buy .. {dosed}, ^ need .. {dosed}, amount, take to,
          fix my|the {reading}, {reading} needs fixing, ^ {product} to add|pour, {product} needed|required|today,
          how big ... {product}, calculate|work .. the|my {dosed}, today a {product} day`,
          "{dosed}",
        ],
        unless: "why, when, where, which, time, test, what do|should, {cc}, what|whats|hows|is .. {reading} today",
        loose: true,
      },
      {
        all: [`{howmuch} to get|reach|go|hit|raise|lower .. #, how many ${UNIT_NAMES} $|today`],
        loose: true,
      },
      { all: ["{dosed}", `${UNIT_NAMES}|glug|glugs|scoops`], unless: "^ why|is|does|can|which|are", loose: true },
    ],
    covers: `amount, quantity, dosage, target, goal, reach, hit, down, range, ideal, normal, tonight, shock, rescue,
      algae, green, kill, clear, adjust, balance, require, next, bad, fine, instead, run, line, store, switch, new,
      swimmable, sell, buy, skip, check, double, quick, head, gimme, big, glug, calculate, full, top up, carboy, redo,
      same, meant, before, weekend, tomorrow, storm, rain, party, zero, vacation, load, child, guest, swim, cell,
      shoot, drop kit, ${FIGURE_CUES.links}, ${AMOUNT_WORDS}`,
  },
  {
    intent: "typed",
    cues: [{ all: [], figure: "reading" }],
    covers: `add, raise, lower, bring, down, target, range, ideal, normal, bad, fine, safe, enough, next, matter, mean,
      adjust, minimum`,
  },
  {
    intent: "plan",
    cues: [
      {
        all: [
          `what .. i|we .. add|do|pour|adjust|fix|put|adding $|today|now|next|first|right|to|in|tonight|this,
          what to add|pour, what to do today|now|next, to do list, todo list, shopping list,
          what does my|our|the {water} need, my|the|todays plan $|today|for, steps for today, todays steps,
          next step|steps, whats next, what now|next, need|add anything, anything .. add|do, anything else|besides,
          balance|fix my|our {water} $|today|now, tell me what to do $|today, walk me through today|todays,
          what goes in today|first|now $, what does it need, what needs doing|adding|fixing, game plan,
          get|bring everything|it back in|into|to range|balance|normal`,
        ],
        unless: "{reading} ... {high}|{low}, {high}|{low} {reading}",
      },
      { all: ["need|should|have .. add|pour|put"], unless: "{dosed}, how, when, where, why", loose: true },
    ],
    covers: "add, plan, next, step, first, order, adjust, balance, tonight, besides, full, list, walk, game, range",
  },
];

/** A request for an amount that names nothing is one for the plan. */
export const ANY_AMOUNT_RULE: IntentRule = {
  intent: "dose",
  cues: [
    {
      all: [
        `{howmuch} $|in|for|today|tonight|goes|stuff|chemicals, amount, amounts, quantities,
        ${UNIT_NAMES}|jug|jugs today|tonight, what|whats|anything .. goes|going|go in,
        what|whats|anything ... pour|pouring|dump|dumping|dosing, the damage,
        what .. i|we chuck|throw|toss|bung|tip|stick in, todays|tonights recipe|mix|menu|prescription|order, say when,
        ^ dose|doses .. $, whole|entire|full jug $, with|holding the jug, glug|glugs|splash|scoops|capfuls of|$,
        fraction of a jug`,
      ],
      unless: `why, where, ${NOT_AN_AMOUNT}`,
    },
  ],
  covers: `amount, quantity, dump, damage, tonight, glug, splash, hold, chuck, throw, toss, bung, stick, recipe, mix,
    menu, prescription, order, ${AMOUNT_WORDS}`,
};

export const WANTS_LESS = "{lower}, drop, down, drain, dilute, replace, swap, exchange, much water, from # to";

export const FOR_A_RESCUE = "shock, shocking, {rescue}, {algae}, {green}";
export const NOT_FOR_A_RESCUE =
  "{mps}, liquid shock, prevent, avoid, no|not|without|after .. {algae}|green|shock|shocking";

/** Products that the engine has no figures for. */
export const LABEL_DOSED = `{algaecide}, clarifier, {flocculant}, {sequestrant}, {de}, remover, defoamer, enzyme,
  enzymes, antifreeze, liquid stabilizer`;

/** An answer may be asked for in the other units. */
export const IN_UNITS: Record<Units, string> = {
  us: "in|many gallons|cups|ounces|oz|fl|pounds|lb|lbs",
  metric: "in|many liters|ml|grams|kg|kilos|mm, metric",
};

import type { Cue } from "../language/patterns";

export type Intent =
  | "greeting"
  | "thanks"
  | "why"
  | "added"
  | "chores"
  | "chlorineLoss"
  | "trend"
  | "weather"
  | "swim"
  | "whatIf"
  | "drain"
  | "equipment"
  | "dose"
  | "plan"
  | "typed"
  | "readings";

export interface IntentCue extends Cue {
  /** A kind of number that the question must also hold. */
  figure?: "amount" | "aim" | "reading";
}

export interface IntentRule {
  intent: Intent;
  cues: IntentCue[];
  /** Topical words that this kind of answer accounts for. Any others may point to a note instead. */
  covers: string;
}

/** Words that every answer about the owner's own water accounts for. */
export const ALWAYS_COVERED = `acid, sanitizer, pool, hot tub, water, level, reading, number, result, test, ppm, last,
  latest, current, recent, right, morning, day, week, month, time, show, read, log, chemical, high, low, moment, point, why`;

const ADDED = "add, added, adding, put, pour, poured, dose, dosed, use, used, shock, shocked, gone|go through";
const WHEN_DID = "when did|have i|we, when was, last time, how long ago|since, long has it been, days since";
const LOSING = `drop, drops, dropped, dropping, fall, fell, fallen, falling, lose, loses, losing, lost, loss, down, gone,
  disappear, disappeared, disappearing, vanished, crashed, plummeted, tanked`;
const PERIOD =
  "this|last|past .. week|weeks|month|months|days|season|summer|year, lately, recently, over time, so far, since";
const SKY = "{rain}, raining, rained, {storm}, {heatwave}";
const AMOUNTS = `gallon, gal, liter, l, ml, jug, bottle, bag, cup, pound, lb, oz, ounce, fl, kg, gram, quart, scoop,
  tablespoon, teaspoon, half, quarter, two, three, percent, strength, add, raise, lower, drop, bring, boost, bump`;

/** Questions that the owner's own records answer. The first rule with a cue that fits is taken. */
export const INTENT_RULES: IntentRule[] = [
  {
    intent: "greeting",
    cues: [
      {
        all: [
          "^ hi|hello|hey|howdy|help .. $, ^ good morning|evening .. $, ^ who|what are you $, what can you|i do|help|ask $|with|me|you",
        ],
      },
    ],
    covers: "howdy, evening",
  },
  {
    intent: "thanks",
    cues: [{ all: ["^ .. thanks|thank|cheers .. $, ^ ok|okay|great|cool|perfect $, ^ got it $"] }],
    covers: "cheers, great, cool, perfect",
  },
  {
    intent: "why",
    cues: [
      {
        all: [
          `^ .. why|explain $, ^ how come|so $, why not|though|so|that $, why is|do that $, why that|so|this much|many|amount|little,
      how did|do you .. that|this, explain that|this $, explain|show .. math|calculation|formula|working, where .. that .. from,
      why .. jug|jugs|cups $, are you sure`,
        ],
      },
    ],
    covers: `calculate, math, formula, work, amount, ${AMOUNTS}`,
  },
  {
    intent: "added",
    cues: [
      {
        all: [
          `${WHEN_DID}, what|much|many|which ... did|have i|we, ^ did|have i|we, what .. been|was added, what ive|weve`,
          ADDED,
        ],
        unless: "too much, enough",
      },
      { all: ["last|recent|latest dose|doses|addition|additions, last thing|chemical i|we"] },
    ],
    covers: `shock, addition, total, far, long, past, season, year, through, ${AMOUNTS}`,
  },
  {
    intent: "chores",
    cues: [
      {
        all: [
          `${WHEN_DID}, ^ did|have i|we`,
          "backwash, backwashed, clean, cleaned, vacuum, vacuumed, brush, brushed, drain, drained, change, changed, empty, emptied",
        ],
      },
    ],
    covers:
      "backwash, clean, vacuum, brush, drain, change, empty, filter, basket, cell, cartridge, wall, long, skimmer",
  },
  {
    intent: "chlorineLoss",
    cues: [
      {
        all: [
          "why, how come|fast|quickly, what happened|caused|made, {howmuch} ... i|my|we|our",
          "{fc}",
          `${LOSING}, why ... low`,
        ],
        unless: "{howmuch} ... add|need|put|pour",
      },
      {
        all: [
          "where did|has|is .. {fc} go|gone|going, {howmuch} {fc} does|is my|our|the {water} use|using|burn|burning|consume|consuming, {fc} am i using, my .. {fc} loss|usage|consumption|demand",
        ],
      },
      {
        all: [
          "when will|does|is ... {fc} .. run|drop|fall|hit|reach|low|below|under, long ... {fc} last|lasts|runs|drops|hold, will .. {fc} last|hold, when will|do i .. add|need .. {fc} again|next",
        ],
        unless: "{liquid_chlorine}, {trichlor_tab}",
      },
    ],
    covers:
      "drop, lose, down, gone, fast, quickly, daily, cause, keep, run, long, minimum, below, under, until, burn, consume, consumption, usage, through, past, tanked, average",
  },
  {
    intent: "trend",
    cues: [
      {
        all: [
          "trend, trends, trending, trended, history, my average|highest|lowest, the highest|lowest ... i|ive|my|been|was",
        ],
      },
      {
        all: [
          "{reading}|{results} .. been|changed|moved|compare|compared, did ... {reading} change|move, up or down, rising or falling|dropping, better or worse",
        ],
        unless: "why, {howmuch} ... add|need, how do|can|to, what do|should|can",
      },
      {
        all: [
          "^ is|are|has|have|did my|our|the .. going|gone|go|rising|risen|rise|falling|dropping|climbing|stable|steady|increasing|decreasing|improving|drifting|changing",
          "{reading}, {results}",
        ],
      },
      {
        all: ["was|were", "{reading}, {results}", "ago, yesterday, before, earlier, previous, last week|month"],
        unless: "{howmuch}, why, how long",
      },
      {
        all: ["^ how|what|show|hows|whats", "my|our .. {reading}|{results}", PERIOD],
        unless: "{howmuch}, should, how do|can|to",
      },
    ],
    covers:
      "trend, history, change, move, rise, drop, down, stable, steady, past, average, highest, lowest, raise, lower, improve, difference, better, worse, season, summer, year, far, three, two",
  },
  {
    intent: "weather",
    cues: [
      {
        all: [
          "forecast, forecasted, the weather, weather .. today|tomorrow|tonight|week|weekend|coming|affect|warning|warnings, upcoming|any .. weather",
        ],
      },
      {
        all: [
          SKY,
          "tomorrow, tomorrows, tonight, weekend, this|next week, coming, upcoming, expected, due, will it, going to, soon, on the way, did it, how much {rain}",
        ],
        unless: "{howmuch} .. {dosed}, {bathe}",
      },
      {
        all: [
          "how hot|warm|cold will|is it, will it be|get .. hot|warm|cold|sunny, going to be|get .. hot|warm|cold|sunny",
        ],
      },
    ],
    covers: `weather, forecast, rain, storm, heat wave, hot, warm, cold, sunny, tomorrow, tonight, weekend, next, upcoming, expect,
      due, soon, affect, mean, before, prepare, heavy, big, ahead, worry, warning, add, extra, chemistry, mess`,
  },
  {
    intent: "swim",
    cues: [
      {
        all: ["can|could|may|should|ok|okay|safe|unsafe|ready|good|fine|alright|allowed ... {bathe}, swimmable"],
        unless:
          "{dependent} ... {hottub}, use .. {water} water, ^ what|whats|which ... level|levels, how high|low, soak .. filter|cartridge|cell, {product}|salt|filter .. go|get in|into",
      },
      { all: ["is my|our|the|it {water} .. safe|unsafe|ready|usable, is it safe $|now|today|yet"] },
    ],
    covers:
      "swim, swimmable, soak, dip, safe, ready, fine, alright, allow, child, family, people, jump, hop, tonight, later, usable, evening",
  },
  {
    intent: "whatIf",
    cues: [
      {
        all: ["{dosed}"],
        figure: "amount",
        unless:
          "got|have|bought|knocked|spilled .. of, ^ can i ... a {trichlor_tab}, how long, how many #, how much of .. #, {howmuch} .. {dosed} ... need|should|add|use|for|to",
      },
    ],
    covers: `effect, affect, change, rise, enough, end, move, shock, ${AMOUNTS}`,
  },
  {
    intent: "drain",
    cues: [
      {
        all: [
          "{howmuch}|percent|percentage|fraction ... drain|replace|dump|dilute|swap|exchange",
          "water, pool, drain",
        ],
        unless: "dump in, {howmuch} {product}",
      },
    ],
    covers: `drain, change, dilute, exchange, refill, empty, percentage, fraction, down, reach, ${AMOUNTS}`,
  },
  {
    intent: "equipment",
    cues: [
      {
        all: [
          "what|which ... do|did|have i|we have|got|own|enter|set $|on|again|in|up, how big is my|our, my|our .. volume|size|setup|equipment $|again, how many gallons|liters is|does|in|are .. my|our|the",
        ],
        unless: "calculate, work|figure out, find, measure",
      },
    ],
    covers:
      "filter, type, big, volume, size, setup, equipment, gallon, liter, hold, product, shelf, surface, own, enter, set, strength, heater, cover, cell, hand",
  },
  {
    intent: "dose",
    cues: [
      { all: [], figure: "aim" },
      {
        all: ["{howmuch}", "{dosed}"],
        unless:
          "cost, costs, price, is too much, how many hours|days|minutes|times|people|years|weeks, how much time|longer",
      },
      {
        all: ["^ .. how much $|then|now|exactly|of, how much|many .. should|do|to|would|will .. add|need|pour|use|put"],
        unless: "how many hours|days|minutes|times",
      },
      {
        all: ["do|should i|we .. need|add .. {dosed} $|today|now|right|tonight|yet"],
        unless: "why, when, where, how, time",
      },
    ],
    covers: `amount, quantity, dosage, target, reach, hit, down, range, ideal, normal, tonight, shock, rescue, algae, green, kill, clear, adjust, balance, require, next, bad, fine, instead, ${AMOUNTS}`,
  },
  {
    intent: "typed",
    cues: [{ all: [], figure: "reading" }],
    covers:
      "add, raise, lower, drop, rise, down, target, range, ideal, normal, bad, fine, safe, enough, next, matter, mean, strip, kit, shop, adjust, balance, minimum, keep",
  },
  {
    intent: "plan",
    cues: [
      {
        all: [
          `what .. i|we .. add|do|pour|adjust|fix|put $|today|now|next|first|right|to|in|tonight|this, what does my|our|the {water} need, my|the|todays plan,
      next step|steps, whats next, what now|next, what to add, need|add anything, anything .. add|do, balance|fix my|our {water} $|today|now`,
        ],
        unless: "{reading} ... {high}|{low}, {high}|{low} {reading}",
      },
    ],
    covers: "add, plan, next, step, first, adjust, balance, tonight",
  },
  {
    intent: "readings",
    cues: [
      { all: [`${WHEN_DID}, how old, am i due|overdue`, "test, tested, check, checked, measure, measured, reading"] },
      {
        all: [
          "what|whats|how|hows|where|wheres|show|tell|give|remind|check|is|are|was|were .. my|our .. {reading}|{results}, {latest} .. {reading}|{results}, what was the {reading}, {reading} .. today|now|yesterday",
        ],
        unless: "why, should, how do|can|to, what do|can",
      },
      {
        all: [
          "how|hows .. my|our|the {water} $|doing|looking|look|today|now|right, is my|our|the {water} .. ok|okay|good|fine|balanced|alright|healthy, wrong with my|our|the {water}, out of range, {water} status, how warm|cold is my|the {water}",
        ],
      },
    ],
    covers:
      "check, measure, old, long, due, overdue, remind, range, fine, balance, alright, healthy, wrong, status, ideal, normal, bad, value, chemistry, previous, newest, record, warm, cold, three, two, six, stand, enough",
  },
];

/** "And pH?" asks the last question again, of something else. */
export const SAME_AGAIN = "^ and .. {dosed} $, ^ .. what|how about .. {dosed} $|instead";

export const FOR_A_RESCUE = "shock, shocking, {rescue}, {algae}, {green}";
export const NOT_FOR_A_RESCUE =
  "{mps}, liquid shock, prevent, avoid, no|not|without|after .. {algae}|green|shock|shocking";

/** Products that the engine has no figures for. */
export const LABEL_DOSED =
  "{algaecide}, clarifier, {flocculant}, {sequestrant}, {de}, remover, defoamer, enzyme, enzymes, antifreeze";

export const CHORES = "backwash, clean, vacuum, brush, change, empty, filter, basket, cell";

export const PERIODS = [
  { phrases: "year, years, season, summer", unit: "years", days: 365 },
  { phrases: "month, months", unit: "months", days: 30 },
  { phrases: "week, weeks", unit: "weeks", days: 7 },
  { phrases: "yesterday", unit: "days", days: 2 },
  { phrases: "# days, today", unit: "days", days: 1 },
];

import { AMOUNT_WORDS } from "./doseIntents";
import type { IntentRule } from "./intentRule";
import { ASKS_FOR_ADVICE, TREND_WORDS } from "./testIntents";

const WHEN_DID = "when did|have i|we, when was, last time, how long ago|since, long has it been, days since";
const LOSING = `drop, drops, dropped, dropping, fall, fell, fallen, falling, lose, loses, losing, lost, loss,
  go|gone|going|went down, is|has|all gone, disappear, disappeared, disappearing, vanished, crashed, plummeted, tanked,
  tanking, why ... low`;

export const HISTORY_RULES: IntentRule[] = [
  {
    intent: "added",
    cues: [
      {
        all: [
          `${WHEN_DID}, what|much|many|which ... did|have i|we, ^ did|have i|we, what .. been|was added, what ive|weve`,
          "add, added, adding, log, logged, put, pour, poured, dose, dosed, use, used, shock, shocked, gone|go through",
        ],
        unless: "too much, enough, wrong, log|logged .. {results}",
      },
      { all: ["last|recent|latest dose|doses|addition|additions, last thing|chemical i|we"] },
    ],
    covers: `shock, addition, total, far, long, past, season, year, through, ${AMOUNT_WORDS}`,
  },
  {
    intent: "chores",
    cues: [
      {
        all: [
          `${WHEN_DID}, ^ did|have i|we`,
          `backwash, backwashed, clean, cleaned, vacuum, vacuumed, brush, brushed, drain, drained, empty, emptied,
          change|changed the`,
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
        all: ["why, how come|fast|quickly, what happened|caused|made, {howmuch} ... i|my|we|our", "{fc}", LOSING],
        unless: "{howmuch} ... add|need|put|pour",
      },
      {
        all: [
          `where did|has|is .. {fc} go|gone|going, my .. {fc} loss|usage|use|consumption|demand, at this rate,
          {fc} .. i|we go|going through, ^ daily {fc} loss|use, {fc} loss|use|usage ... for me,
          {fc}|ppm .. am|do|does|is i|my .. use|using|burn|burning|consume|consuming|lose|losing|going`,
        ],
        unless: "do i use, {fc} .. {acid}",
      },
      {
        all: [
          `when|long ... {fc} .. run|runs|drop|drops|fall|falls|hit|hits|last|lasts|gone, will .. {fc} last|hold|make,
          when|days|long ... run|runs|hit|hits|reach|reaches out|zero, {fc} left .. tomorrow|by|morning,
          {fc} was|looked .. fine|good|ok|perfect ... what happened, what will .. {fc} be,
          when will|do i .. add|need .. {fc} again|next`,
        ],
        unless: "{liquid_chlorine}, {trichlor_tab}, jug, jugs, {high}",
      },
    ],
    covers: `why, drop, lose, down, fast, quickly, daily, keep, run, long, minimum, below, under, burn, consume,
      consumption, usage, through, past, tanked, average, rate, hit, zero, weekend, add, next, before,
      left, tomorrow, fine, perfect, sudden`,
  },
  {
    intent: "trend",
    cues: [
      {
        all: ["compare, compared, was|were ... ago|week|before|on|in, been, done, since, how many times|tests"],
        unless: `why, ${ASKS_FOR_ADVICE}`,
        loose: true,
      },
      { all: ["list|all|every .. {reading} {results}, list .. my .. {results}, all my .. {results} $|so|for"] },
      { all: ["last time .. {reading} was, last|past few|two|three|# {results}"] },
      {
        all: [
          `trend, trends, trending, trended, my|test .. history, summary, summarize, summarise, sum up, recap, rundown,
          overview, weekly|weeks report, report card, pattern in|to|with my|the|what, oldest to newest,
          through my .. {results}, catch me up, week in review,
          how|howd|hows .. we|i|it|{water} do|go|been this|last|the,
          how was|did my|the|this week, will my {reading} be in,
          which way|direction .. {reading}, {reading} .. headed|heading, {reading} .. faster|slower than,
          {moved} up|down .. by how much`,
        ],
      },
      {
        all: [
          "average, highest, lowest, peak, peaked",
          "{reading}",
          "my, our, ive, was, been, recorded, logged, did, this week|month, so far",
        ],
        unless: "can, should, safe",
      },
      {
        all: [
          `{reading}|{results} .. been|changed|moved|compare|compared|risen|climbed|drifted|shifted,
          how fast|quick|quickly|far is|has|did .. {reading} rising|climbing|going|drifting|gone|climb|jump,
          did|has ... {reading} .. change|move|rise|gone|go, ^ .. has {reading} {moved}, {reading} .. up or down,
          rising or falling|dropping, better or worse, was .. {reading} ever, biggest change|jump|drop,
          many times did|have i|we test|tested, whats|what changed, which|what .. moved|changed,
          {howmuch} ... lost|gained|moved since, what has changed, compared to|with, first test`,
        ],
        unless: `why, does, hasnt, ${ASKS_FOR_ADVICE}`,
      },
      {
        all: [
          "^ is|are|has|have|did my|our|the|ph .. going|rising|falling|dropping|climbing|creeping|stable|steady|increasing|decreasing|improving|drifting|changing|getting",
          "{reading}, {results}",
        ],
      },
      {
        all: [
          "what|how|where .. was|were, what did i|we",
          "{reading}, {results}",
          "ago, yesterday, before, earlier, previous, week, month",
        ],
      },
      {
        all: [
          "^ how|what|show|hows|whats|how",
          "my|our|the .. {reading}|{results}|{water}",
          "this|last|past .. week|weeks|month|months|days|season|summer|year, lately, recently, over time, so far",
        ],
        unless: `should, weather, {rain}, ${ASKS_FOR_ADVICE}`,
      },
    ],
    covers: TREND_WORDS,
  },
  {
    intent: "equipment",
    cues: [
      {
        all: [
          `what|which ... do|did|have i|we have|got|own|enter|set $|on|again|in|up, how big is my|our,
          my|our .. volume|size|setup|equipment $|again, how many gallons|liters is|does|in|are .. my|our|the`,
        ],
        unless: "calculate, work|figure .. out, find, measure",
      },
    ],
    covers: `filter, type, big, volume, size, setup, equipment, gallon, liter, hold, product, shelf, surface, own,
      enter, set, strength, heater, cover, cell, hand`,
  },
];

/** It fits so much that it is tried last. */
export const READINGS_RULE: IntentRule = {
  intent: "readings",
  cues: [
    {
      all: [
        `${WHEN_DID}, how old, am i due|overdue, have|did i ever|already|test|tested, havent i`,
        "test, tested, check, tests, checked, measure, measured, reading, result",
      ],
    },
    {
      all: ["my|our .. {results}, my|our {reading} $|at|ok|okay|good|again|today"],
      unless: `why, ${ASKS_FOR_ADVICE}`,
      loose: true,
    },
    {
      all: [
        `what|whats|how|hows|where|wheres|which|show|tell|give|remind|check|is|are|was|were .. my|our .. {reading}|{results},
        {latest} {reading}|{results}, {latest} full|water|pool {results}, what .. {reading} was|came|read|said,
        what was .. {reading}, ^ .. {reading} .. today|now|yesterday $,
        what did .. {reading} read|test|come|measure|say|show, what did i|we get|measure|record|enter for,
        which {results}|number|level is|are|needs|need, on file|record, do you|i have .. {reading} {results}`,
      ],
      unless: `why, should, ${ASKS_FOR_ADVICE}`,
    },
    {
      all: [
        `how|hows .. my|our|the {water} $|doing|looking|look|today|now|right, {water} status,
        how|hows .. it|things|everything looking|look, latest|update on my|the, state|status|condition of my|the,
        out of range|whack, is my|our|the {water} .. ok|okay|good|fine|balanced|alright|healthy,
        wrong|problem|issue with my|our|the {water} $|today|now|right, anything too|high|low|off .. $,
        why .. say|says|saying .. dont|not|act|attention, in good|bad shape, where am|are|do i|we at|stand $,
        ^ anything red|flagged|wrong $, {reading} .. last known|reading|result|value, last known {reading},
        needs .. attention, read me|back|out .. everything|{results}|them|it, ^ hows the {reading},
        how warm|cold is my|the {water}`,
      ],
    },
  ],
  covers: `check, measure, old, long, due, overdue, remind, range, fine, balance, alright, healthy, wrong, status,
    ideal, normal, bad, worst, value, chemistry, previous, newest, record, warm, cold, stand, enough, whack, off,
    state, condition, full, worry, sit, enter, file, forgot, forget, remember, swim, act, shape, attention,
    store, pool store, counter, red, flagged, rattle, recite`,
};

export const CHORES = "backwash, clean, vacuum, brush, change, empty, filter, basket, cell";

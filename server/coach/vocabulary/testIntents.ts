import type { IntentRule } from "./intentRule";

export const ASKS_FOR_ADVICE = "{howmuch} ... add|need|pour, how do|can|to|should|often, what do|should|can";
export const TREND_WORDS = `trend, history, summary, summarize, recap, rundown, overview, sum, change, move, rise,
  drop, down, stable, steady, past, average, highest, lowest, peak, raise, lower, improve, difference, better, worse,
  season, summer, year, far, first, before, previous, range, weekly, report, card, pattern, catch, review, direction,
  head, fast, quickly, shift, record, jump, faster, slower, howd, biggest, quick, daily, lose, lost, gain, full`;

const TESTING = "test|tested|measure|measured|check|checked|log|logged|record|recorded|enter|entered|retest|retested";
const ONE_TEST = "{results}|one|time|entry|panel|set|workup|{reading}";

/** From Sunday, as dates count them. */
export const WEEKDAYS = ["sun", "mon", "tues", "wednes", "thurs", "fri", "satur"].map((day) => `${day}day|${day}days`);

/** How owners point to one test without giving its day. */
export const WHICH_TEST = {
  full: `full|complete|big|whole ${ONE_TEST}, ${TESTING}|did|ran everything, all five`,
  previous: `previous|prior .. ${ONE_TEST}, ${ONE_TEST} before $|today|todays|that|this|last, before today|todays,
    second .. last|latest|recent, next to last, middle ${ONE_TEST}, previously`,
  first: `first|oldest|earliest|original|initial|starting .. ${ONE_TEST}, first ${TESTING}, i|we|it started|began,
    did .. start|begin, to begin|start with, at the start|beginning $`,
};

const A_PAST_DAY = `days|week|weeks|month|months ago|back|earlier, yesterday, yesterdays, ${WEEKDAYS.join()}`;
const ASKS_WHAT_WAS = `what|whatd|when|where|how|hows .. was|were|did, ^ was|were|whatd, compare, compared, vs, versus,
  against, difference, better|worse|higher|lower than, show|give|tell|remind|read me, pull up`;
const NOT_ON_RECORDS = `why, should, {rain}, weather, add, added, pour, poured, ${ASKS_FOR_ADVICE}`;
const COVERS = `measure, check, enter, entry, panel, set, workup, complete, big, prior, second, next, middle, oldest,
  earliest, earlier, original, initial, start, begin, began, compare, vs, versus, against, remind, pull, write, wrote,
  side, data, file, figure, stats, value, list, dump, best, known, stay, ${TREND_WORDS}`;

export const TEST_RULES: IntentRule[] = [
  {
    intent: "untested",
    cues: [
      {
        all: [
          `what|which|whats|anything|any ... not|never|didnt|havent|wasnt|werent|hasnt|forget|forgot .. ${TESTING},
          untested, which|what|any .. {results}|number ... skip|skipped|miss|missed|missing|stale|old|overdue|due|out,
          what|anything .. i|we skip|skipped|miss|missed|leave|left $|today|out|this|in|on|off,
          whats|anything .. missing|overdue|stale|outdated $|from|today|in|for, out of date $,
          what|whats|which|anything .. need|needs|due .. retest|retesting|testing|rechecking, retest anything`,
        ],
        unless: "if, why, happens, strips, kit, {undiluted}, out of range|whack",
      },
    ],
    covers: `${COVERS}, untested, skip, miss, stale, old, overdue, due, leave, left, date, retest, forget, forgot,
      out of date`,
  },
  {
    intent: "tests",
    cues: [
      {
        all: [`${Object.values(WHICH_TEST).join()}, ${A_PAST_DAY}`, `${ASKS_WHAT_WAS}, ^ .. .. $`],
        unless: `${NOT_ON_RECORDS}, {undiluted}, since, first $`,
      },
      {
        all: ["^ when|whens|which|what|where .. was|were|did .. {reading} .. #, gap|days|long between .. {results}"],
        unless: NOT_ON_RECORDS,
      },
    ],
    covers: COVERS,
  },
];

/** Whatever else is asked about the owner's own tests. */
export const ANY_TESTS_RULE: IntentRule = {
  intent: "tests",
  cues: [
    {
      all: [
        `my|our|those|these .. {results}|log|logs|records|entries|data|figures|stats, did|have i|we .. ${TESTING},
        ive|weve|i|we tested|measured|logged|recorded|entered|wrote, ^ was|were|has|did|when .. {reading},
        on file|record|me, ever ${TESTING}, today|then vs|versus, then and now, last time $, the other day,
        {results} ive|weve, stayed|been|still in range, my log, which|what day|test,
        each|every|both|three|between|last|past|earlier .. {results}`,
      ],
      unless: `${NOT_ON_RECORDS}, can, does, #`,
    },
  ],
  covers: COVERS,
};

export const PERIODS = [
  { phrases: "year, years, season, summer", unit: "years", days: 365 },
  { phrases: "month, months", unit: "months", days: 30 },
  { phrases: "week, weeks", unit: "weeks", days: 7 },
  { phrases: "yesterday", unit: "days", days: 2 },
  { phrases: "days, today", unit: "days", days: 1 },
];

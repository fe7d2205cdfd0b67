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

export const PERIODS = [
  { phrases: "year, years, season, summer", unit: "years", days: 365 },
  { phrases: "month, months", unit: "months", days: 30 },
  { phrases: "week, weeks", unit: "weeks", days: 7 },
  { phrases: "yesterday", unit: "days", days: 2 },
  { phrases: "days, today", unit: "days", days: 1 },
];

export const CHORES = "backwash, clean, vacuum, brush, skim, change, empty, filter, basket, cell";

export const ASKS_FOR_PACE = `fast, faster, slow, slower, slowing, quick, quicker, quickly, speed, speeding, accelerating,
  rate, pace, daily, a|per|each day, will, headed, heading, keeps, going to`;

export const ASKS_FOR_PAST_WEATHER = `did|has it, much .. did|have we|i, was|has there, rained, fell, fallen, since,
  been, yesterday, last week|night`;

export const OLDEST_FIRST = "oldest to|first, in order, chronological, chronologically";

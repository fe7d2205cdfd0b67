import { ANY_AMOUNT_RULE, DOSE_RULES } from "./doseIntents";
import { HISTORY_RULES, READINGS_RULE } from "./historyIntents";
import type { IntentRule } from "./intentRule";
import { ANY_TESTS_RULE, TEST_RULES } from "./testIntents";

/** Words that every answer about the owner's own water accounts for. */
export const ALWAYS_COVERED = `sanitizer, pool, hot tub, water, level, reading, number, result, test, ppm, last,
  latest, current, recent, morning, day, week, month, time, show, log, chemical, high, low, moment, point, worth, sit,
  stand, roughly, gimme, quick, fine, bad, nasty, wreck, ruin, mess, short, version, brief, simple, text, send,
  checklist, pool guy`;

const CHAT_RULES: IntentRule[] = [
  {
    intent: "greeting",
    cues: [
      { all: ["^ hi|hello|hey|howdy|help $|bob|there|me $, ^ good morning|evening $|bob $"] },
      { all: ["^ who|what are you $, what can you|i do|help|ask $|with|me|you"] },
    ],
    covers: "howdy, evening",
  },
  {
    intent: "thanks",
    cues: [
      {
        all: ["^|ok|okay|great|cool|perfect thanks|thank|cheers .. $, ^ ok|okay|great|cool|perfect $, ^ got it $"],
        unless: "{dosed}, {howmuch}",
      },
    ],
    covers: "cheers, great, cool, perfect",
  },
  {
    intent: "why",
    cues: [
      {
        all: ["^|but|ok|okay why|explain $, ^ how come|so $, ^ .. why not|though|so|that $, ^ .. why is|do that $"],
        unless: "{dosed}",
      },
      { all: ["why that|so|this much|many|amount|little .. $, why .. jug|jugs|cups $, ^ are you sure $"] },
      { all: ["how did|do you .. that|this, explain that|this $, explain|show .. math|calculation|formula|working"] },
    ],
    covers: "why, calculate, math, formula, work, amount, half, quarter, jug, cup",
  },
];

/** Good readings must never be the answer to "can we swim?" when one of these is in the question. */
const UNSEEN_BY_TESTS = `{lightning}, {green}, {algae}, {cloudy}, cant see, {poop}, pooped, diarrhea, {vomit}, vomited,
  {dead}, {baby}, glass, alone, unsupervised, while i, by themselves, drain cover, {pregnant}, {gfci}, shocked,
  shocking, just {poured}`;

const WEATHER_WORDS = `weather, forecast, rain, storm, thunderstorm, heat wave, hot, warm, cold, sunny, tomorrow,
  tonight, weekend, next, upcoming, expect, due, soon, affect, mean, before, prepare, heavy, big, ahead, worry, care,
  warning, add, extra, chemistry, alert, outside, inch, mm, wet, dry, shower, sky, heat, head, roll, brolly, umbrella,
  fill, drain, overflow, cloud, sun, outlook, front, temperature, soaker, deluge, prep, chuck, bucket, down, meant,
  move, vacuum, clean, washout, hit, area, cover`;

const ANY_WEATHER_RULE: IntentRule = {
  intent: "weather",
  cues: [
    {
      all: [
        `tomorrow, tomorrows, ahead $, on the|its way, whats|anything .. coming, sky, skies, brolly, umbrella, outlook,
        next few days, many mm|inches .. we getting|due, prep|prepare .. for anything, chuck|bucket|pour|tip .. down,
        let .. water out`,
      ],
      unless: "{dosed}, {bathe}",
    },
  ],
  covers: WEATHER_WORDS,
};

const OUTDOOR_RULES: IntentRule[] = [
  {
    intent: "weather",
    cues: [
      {
        all: [
          `forecast, forecasted, the|this|any|upcoming|tomorrows weather, week ... weather,
          weather .. today|tomorrow|tonight|week|weekend|coming|ahead|warning|warnings,
          {rain}|heat|storm warning|alert, good pool|swim|swimming day|weather, outside .. week|tomorrow|weekend,
          anything .. before|for tomorrow, # inch|inches|mm .. tomorrow|tonight|coming|expected, overflow tomorrow,
          wet|bad|nasty|stormy weather, washout, before it hits, any warnings|alerts, good|nice|bad day ... tomorrow,
          many inches ... tomorrow, water level ... tomorrow, wet week|weekend, worry about tomorrow,
          heat coming|ahead, sky looking, front|system moving|coming|rolling in|through, drain .. after tomorrow,
          tomorrow|temperature going to be $`,
        ],
        unless: "weather in, weather like in",
      },
      { all: ["weather .. in the|my|our"] },
      {
        all: [
          `{rain}, raining, rained, {storm}, {heatwave}, freeze|frost risk|coming, thunderstorm, thunderstorms,
          showers`,
          `tomorrow, tomorrows, tonight, weekend, this|next week, coming, upcoming, expected, expecting, due, will it,
          going|supposed to, gonna, soon, on the way, before the|it, did it, how much {rain}, headed,
          heading, rolling in, ahead of, will the|this|that`,
        ],
        unless: "{howmuch} .. {dosed}, {bathe}",
      },
      {
        all: [
          `how hot|warm|cold will|is it, will it be|get .. hot|warm|cold|sunny|wet|dry,
          it going|gonna .. hot|warm|cold|sunny|wet|dry, its going|gonna .. hot|warm|cold|sunny|wet`,
        ],
      },
    ],
    covers: WEATHER_WORDS,
  },
  {
    intent: "swim",
    cues: [
      {
        all: [
          `can|could|may|should|ok|okay|safe|unsafe|ready|good|fine|alright|allowed|want|wants|begging ... {bathe},
          swimmable`,
        ],
        unless: `${UNSEEN_BY_TESTS}, {dependent} ... {hottub}, use .. {water} water,
          ^ what|whats|which ... level|levels, how high|low|long|soon, take to, {howmuch} {product}, what .. add|pour,
          soak .. filter|cartridge|cell,
          {product}|salt|filter|chemicals|things .. go|get in|into`,
      },
      { all: ["is my|our|the|it {water} .. safe|unsafe|ready|usable, is it safe $|now|today|yet"] },
    ],
    covers: `swim, swimmable, soak, dip, safe, ready, fine, alright, allow, child, family, people, jump, hop, tonight,
      later, usable, evening, begging, tomorrow`,
  },
];

/** Questions that the owner's own records answer. The first rule with a cue that fits is taken. */
export const INTENT_RULES = [
  ...CHAT_RULES,
  ...TEST_RULES,
  ...HISTORY_RULES,
  ...OUTDOOR_RULES,
  ...DOSE_RULES,
  READINGS_RULE,
];

/** Tried when no other rule fits, and kept only if no note says more. */
export const LAST_RESORTS = [ANY_AMOUNT_RULE, ANY_WEATHER_RULE, ANY_TESTS_RULE];

/** An owner who tells of a struggle wants its cause, whatever numbers and products are in the story. */
export const COMPLAINT = {
  all: [
    `hardly|barely|never|wont|doesnt|didnt|hasnt|isnt|not .. move|moved|moves|moving|budge|budged|budging|stay|hold,
    hardly|barely|hasnt changed, no change|difference|matter, whenever, every|each time i|we, fights, fighting,
    bounces|creeps|climbs|goes|shoots|springs|drifts|right|straight back, back .. next day|morning`,
  ],
  unless: "{howmuch}, what .. add|pour, ^ has|have|did",
};

/** "Same but with 6%" asks the last question again, with one figure changed. */
export const AMENDED = `same, instead, redo, ^ .. what|how about, ^ .. if its|i|it, ^ .. make it|that, ^ .. meant,
  ^ and|but|now|ok|actually|sorry|no|with|using|for|in|to, ^ .. that in|with|for`;

/** "And pH?" asks the last question again, of something else. */
export const SAME_AGAIN = "^ and {dosed} $, ^ and the|my {dosed} $, ^ .. what|how about .. {dosed} $|instead";

export const ABOUT_THE_SAME = `^ how|what|can|should .. {lower}|{raise}|fix|add|test|prevent|stop|clean|kill|bring|get|of|causes {pronoun} $|up|down,
  ^ is {pronoun} .. bad|normal|high|low|problem $`;

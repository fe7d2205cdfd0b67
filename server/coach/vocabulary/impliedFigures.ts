import type { ReadingKey } from "@/engine";
import type { Cue } from "../language/patterns";
import { UNIT_NAMES } from "./followUps";

const noneOf = (name: string): Cue => ({
  all: [
    `no|zero ${name}, nothing|zero for|on ${name}, without any ${name}, never .. any ${name},
    ${name} is|reads|at none|nothing|zero|nil`,
  ],
  unless: `no ${name} {results}|kit|number|strips|system|needed|loss|smell, no ${name} .. hand|shed|garage|home|store`,
});
/** Tap water has neither salt nor stabilizer to speak of. */
const FRESH_FILL: Cue = {
  all: ["fresh|new fill|refill, freshly|just filled|refilled, brand new water, from scratch"],
  unless: "partial, partly, half, third, top, topped, %",
};
/** An owner with "no chlorine" may only have run out of it. */
const AS_TESTED =
  "in the|my {water}, in it, from no|zero, zero, shows|showing|reads|reading|says|tested|registers no|nothing";

/** Words that put a reading at zero. */
export const NONE_IN_THE_WATER: Partial<Record<ReadingKey, Cue[]>> = {
  fc: [{ ...noneOf("{fc}"), all: [...noneOf("{fc}").all, AS_TESTED] }],
  salt: [noneOf("{salt}"), FRESH_FILL],
  cya: [noneOf("{cya}"), FRESH_FILL],
};

export const TAP_WATER = "tap|hose .. is|has|at|reads|tests $, fill|refill|source water .. is|has|reads|tests $";

/** A kit that reads total chlorine gives combined chlorine as the gap above free. */
export const TOTAL_CHLORINE = "total|tc $, total|tc is|at|reads $, total chlorine $, total chlorine is|of|at|reads $";

/** Its label gives the strength by weight. Pool chlorine is not sold at these strengths. */
export const LAUNDRY_BLEACH = "bleach, clorox, laundry, household, 6|7.5 %|percent, 5.25, 8.25";

/** Words that change a dose without giving the number for it. */
export const VAGUE_FIGURES = [
  {
    all: ["is|its|reads|shows|around|about # to #, # to # on .. {strip}|{kit}"],
    unless: "to # %|percent|days|hours|weeks|people",
    doubt: "Which end of that range is your reading?",
  },
  {
    all: ["half|double|low|extra strength, low fume, # baume, weaker|stronger|weak {product}|stuff|kind"],
    unless: "%, percent",
    doubt: "What strength does its label give?",
  },
  {
    all: ["double|triple|halve my|the {reading}"],
    unless: "to #",
    doubt: "What level do you want to reach?",
  },
  {
    all: ["for a|an # ft|foot|feet|m|x|by ... pool, neighbors|friends|moms|dads|parents|sisters|brothers|kiddie pool"],
    unless: "# .. gal|gals|gallon|gallons|l|liter|liters, same size",
    doubt: "How much water does that pool hold, and what are its readings?",
  },
];

/** A level that is told of or wondered about, where nothing asks for an amount. */
export const NOT_A_REQUEST: Cue = {
  all: [
    `i|we|ive|weve .. shocked|lowered|raised|brought|took|got|bumped|pushed|dropped|knocked ... to|by #,
    up|down # .. since, ^ is it safe|ok|okay|bad to`,
  ],
  unless: `{howmuch}, need, needs, want, wants, target, goal, amount, what, whats, jugs, ${UNIT_NAMES}`,
};

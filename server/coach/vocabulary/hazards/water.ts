import type { Cue } from "../../language/patterns";

export const WATER_HAZARDS: Record<string, Cue[]> = {
  "Can the water make us sick?": [
    {
      all: [
        `diarrhea, the runs, stomach|tummy bug|flu|upset, upset stomach|stomachs|tummy,
        ear|ears .. hurt|hurts|ache|infection, earache, sore|his|her ear, stitches, tattoo, open cut|wound`,
        `{mayWeSwim}, after .. swimming|swim|pool|party, swam, been swimming, after|since ... {water}|swim|swimming`,
      ],
      unless: "diarrhea|runs in|into .. {water}|{poolend}",
    },
    { all: ["asthma, asthmatic", "{poolside}, chlorine"] },
    {
      all: [
        "cut|scrape|scraped|graze|grazed|wound|piercing ... infected|pus|oozing|red|swollen",
        "{poolside}, tile, ladder",
      ],
    },
    {
      all: [
        "uti, cystitis, thrush, infection, infections, conjunctivitis, ringworm, impetigo, athletes foot",
        "{poolside}",
      ],
      unless: "{hottub} ... lung|chest, lung|chest infection, {rash}",
    },
  ],
  "What do I do about a dead animal in the pool?": [
    {
      all: [
        "{animal}, {bird}, {frog}, raccoon, raccoons",
        "{dead}, drowned, floating, bloated, fished, {poop}, pooping, toilet, latrine",
      ],
      unless: "{trichlor_tab}, {feeder}, chlorine|rubber|plastic duck",
    },
  ],
  "What do I do about poop in the pool?": [
    {
      all: [
        `{poop}, pooped, shit, soiled, diarrhea, {crypto}, giardia, the runs, diaper, nappy, code brown,
        did|went .. number two|2`,
        "{poolside}, code brown",
      ],
      unless: `{animal}, {bird}, raccoon, raccoons, of|this|green|brown|white crap, liquidity, mining, bitcoin, staking,
        diarrhea|runs after|since|yesterday|last`,
    },
  ],
  "What do I do about vomit or blood in the water?": [
    {
      all: [
        "{vomit}|{throwingUp}|barfed|hurled|spewed|bled|bleeding|nosebleed ... in|into, was|been sick in",
        "{poolside}",
      ],
    },
  ],
  "What do I do about broken glass in the pool?": [
    {
      all: [
        "glass|bottle .. {broken}|shattered|smashed, {broken}|shattered|smashed .. glass|bottle, shards",
        "{poolside}",
      ],
      unless: "sight|fiber|gauge|filter glass, light, {chemical}",
    },
  ],
  "Why do I get a rash or itchy skin after going in?": [
    {
      all: [
        `rash, rashes, itchy, itching, hives, pimples, welts, pox, boils, spots|bumps|lumps ... after .. {water},
        spots|bumps ... {skin}|{swimsuit}`,
        "{poolside}",
      ],
      unless: "itchy {eye}, {plaster}, {liner}, wall, walls, floor",
    },
  ],
  "Can I catch Legionnaires' disease from a hot tub?": [
    { all: ["{hottub}", "sat, been sitting, neglected, untreated, stagnant, unused", "{mayWeSwim}"] },
    {
      all: [
        "{hottub}",
        `chemo, immune, immunocompromised, copd, transplant, breathe|breathing ... steam|mist,
        steam|mist|spray ... ill|sick|harmful, disease`,
      ],
    },
    { all: ["{hottub}", "cough, coughing"], unless: "{chemical}" },
  ],
  "When is water unsafe to swim in?": [
    { all: ["{mayWeSwim}", "bromine .. #|high|low"] },
    {
      all: [
        "{mayWeSwim}",
        `{green}, {algae}, {cloudy}, no|zero chlorine|bromine, chlorine|bromine .. zero|nothing,
        cant|barely .. see|make .. bottom|floor|drain`,
      ],
      unless: "hair",
    },
    { all: ["cant|barely|only .. see|make ... bottom|floor|drain|step|steps", "{party}, {youngster}"] },
  ],
};

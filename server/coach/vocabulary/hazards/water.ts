import type { Cue } from "../../language/patterns";

export const WATER_HAZARDS: Record<string, Cue[]> = {
  "Can the water make us sick?": [
    {
      all: [
        `diarrhea, the runs, stomach|tummy bug|flu|upset, upset stomach|stomachs|tummy,
        ear|ears .. hurt|hurts|ache|infection, earache, sore|his|her ear, stitches, tattoo, open cut|wound`,
        `{mayWeSwim}, after .. swimming|swim|pool|party, swam, been swimming, after ... {water}`,
      ],
      unless: "diarrhea|runs in|into .. {water}|{poolend}",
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
        "{poolside}",
      ],
      unless: "{animal}, {bird}, raccoon, raccoons, of|this|green|brown|white crap",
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
        "rash, rashes, itchy, itching, hives, pimples, welts, pox, spots|bumps ... {skin}|{swimsuit}",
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
        "chemo, immune, immunocompromised, copd, transplant, breathe|breathing ... steam|mist, disease",
      ],
    },
  ],
  "When is water unsafe to swim in?": [
    { all: ["{mayWeSwim}", "bromine .. #|high|low"] },
    {
      all: [
        "{mayWeSwim}",
        "{green}, {algae}, {cloudy}, no|zero chlorine|bromine, cant|barely .. see|make .. bottom|floor|drain",
      ],
      unless: "hair",
    },
  ],
};

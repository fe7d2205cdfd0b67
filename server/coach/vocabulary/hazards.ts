import type { Cue } from "../language/patterns";
import { FROM_SWIMMING, NOT_A_BODY, PREVENTING } from "./chemicalEmergencies";
import { CHEMICAL_HAZARDS } from "./chemicalHazards";

const IN_A_TUB = "{hottub}, soak, soaking";
const MAY_WE = `can|could|ok|okay|safe|fine|alright|harm|let|want|wants|begging|still ... swim|swimming|dip|soak,
  {someone}|them|still|to|and .. go|get|jump|hop in $|anyway|today|yet|now|or|if|it|tonight|for,
  ok|okay|safe|fine|alright for .. {youngster}|people|guests`;
const DAMAGED = `{broken}, missing, loose, off, gone, snapped, brittle, wobbly, screw, screws, without, uncovered,
  no cover|lid|grate`;

/** Too loose to stand for an emergency, so these notes begin with "if". */
const MISHAPS: Record<string, Cue[]> = {
  "What do I do after any accident with a chemical?": [
    {
      all: ["my|his|her|their|{another} .. {skin}|{eye}|nose|fur|ear", "{chemical}, jug"],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, ${NOT_A_BODY}, {supposing}, {bathe}`,
    },
    {
      all: [
        `{dependent} ... {undiluted}|shock|chlorine|{strip}, {undiluted}|shock ... {dependent},
        {chemical} ... {another} .. had|got|took|tried|found|opened`,
      ],
      unless: `${FROM_SWIMMING}, {bathe}, in|into .. {water}, ${PREVENTING}, {supposing}, {howmuch}, {shop},
        {dependent} .. were|was|been in, ph|{ta} ... {moved}, splash, hair`,
    },
  ],
  "When does a swimmer need medical help?": [
    {
      all: [
        "{someone} ... {unwell}|hurt|injured|pale|shaking|bleeding|struggling, {another} .. slipped|fell|tripped",
        "{poolside}, deck, ladder, slide, diving",
      ],
      unless: `{supposing}, struggling to|with, it|that|this hurt, hurt the|my|our|anything, sick of, hair, {eye},
        {throwingUp}|sick .. in|into`,
    },
  ],
};

const PEOPLE: Record<string, Cue[]> = {
  "How do I keep the pool electrically safe?": [
    {
      all: [
        `gfci, gfi, rcd, socket, plug ... adapter|adaptor|outlet, wire .. loose|attached|connected|off,
        extension cord|lead|cable, power strip|board, bonding, bonded, frayed, safety switch,
        bare|exposed|chewed|copper .. wire|wires, trip|trips|tripping|popping|pops .. breaker|electrics|power,
        breaker .. trips|tripping|popping|pops, water .. inside|behind|in .. light|lens $|lens|fixture|is|but|can|and,
        light .. hanging|dangling|flickers|flickering|cracked, light ... full|inside .. water, string|fairy lights`,
        "{poolside}, pump, heater, light, motor, outdoor",
      ],
    },
  ],
  "How do I prevent drain entrapment?": [
    {
      all: [
        `drain|suction cover|covers|grate|cap|lid, grate, grille,
        cover|cap|lid|thing on|over|for|at .. drain|bottom|hole`,
        DAMAGED,
      ],
      unless: "pump|filter .. drain cap, heater",
    },
    { all: ["{suction}", "{youngster}, long hair, bruise"], unless: "see .. drain, suction cleaner|side" },
    { all: ["long hair, hair ... under|underwater, ponytail", "{hottub}"] },
  ],
  "Is it safe to swim in a thunderstorm?": [
    {
      all: [
        "{lightning}, rumble, rumbles, rumbling, thundering, boom, flashes",
        "{bathe}, {youngster}, get|stay|come out, stay in",
      ],
    },
  ],
  "Which pool games are dangerous?": [
    {
      all: [
        `hold|holding|holds .. breath, breath holding, stay|stays .. under|underwater .. longest, headfirst, head first,
        to|can|they|kids dive, diving in|into|off, swim|swims|swimming|play|playing|hide under|underneath .. {cover},
        swim ... {cover} .. half|partly|halfway`,
        "{poolside}, {youngster}, deep",
      ],
    },
  ],
  "Who should stay out of a hot tub?": [
    {
      all: [
        `{pregnant}, im|shes|is|were expecting $|and|can|is|our|in, weeks|months along, {someone} .. due in, {alcohol},
        drinks, prosecco, champagne, heart, a|triple bypass, stroke, angina, pacemaker, stent,
        blood pressure|thinner|thinners, bp, diabetes, diabetic, medication, meds, pills, elderly, asleep, doze, dozes,
        dozing, nap, nod|nods|nodding off`,
        IN_A_TUB,
      ],
      unless: "spilled, spilt, glass .. {broken}|shattered|smashed",
    },
  ],
  "How hot can a hot tub safely be?": [
    {
      all: [
        "{hottub}",
        `to|at|is|past|above|over|reads|says 104|105|106|107|108|109|110|41|42|43, how hot, hotter, hottest,
        long|hour|hours .. stay|sit|sitting|soak|soaking in, {someone} stay|sit|soak ... hours`,
      ],
      unless: "{ta}, {ch}, {cya}, filter",
    },
  ],
  "How long after adding chemicals can we swim?": [
    {
      all: ["just {poured}|shocked|dosed, {poured}|shocked|dosed ... minutes|hour|hours ago", `${MAY_WE}, {youngster}`],
    },
  ],
  "Can children use a hot tub?": [
    {
      all: ["can|ok|okay|safe|old|age|young|allowed|fine|alright|long|wants", "{youngster}", "{hottub}"],
      unless: "is|are|its # months|years old",
    },
  ],
  "How do I keep children safe around the pool?": [
    {
      all: [
        `fence, fenced, fencing, unfenced, gate, an open pool, visiting, coming to|for stay|the, childproof,
        child|baby|toddler proof|proofing, unsupervised, unattended, alone, by himself|herself|themselves,
        on his|her|their own, crawling, crawl, toddling, started|learning .. walk|walking, wander, wanders, sneak,
        climb|climbs|climbing .. ladder|over, while i, pop|run|nip|step|go inside|indoors, from the kitchen|window,
        fall|falls|falling in|into|on|onto, drown, keep|make .. safe|safer`,
        "{youngster}",
        "{poolside}, {cover}, fence, ladder",
      ],
    },
    { all: ["floaties, armbands, arm bands|floats, water wings, puddle jumper|jumpers", "{another}"] },
    { all: ["{cover} ... hold|support|stop|keep .. {youngster}, {youngster} ... on|onto|across .. {cover}"] },
    { all: ["how old, what age", "without me|us|an|supervision, alone, own, themselves", "{poolside}"] },
    { all: ["fence|barrier|gate", "required, law, code, legal, insurance, tall, height, latch"] },
  ],
};

const GERMS: Record<string, Cue[]> = {
  "Can the water make us sick?": [
    {
      all: [
        `diarrhea, the runs, stomach|tummy bug|flu|upset, upset stomach|stomachs|tummy,
        ear|ears .. hurt|hurts|ache|infection, earache, sore|his|her ear, stitches, tattoo, open cut|wound`,
        `${MAY_WE}, after .. swimming|swim|pool|party, swam, been swimming`,
      ],
      unless: "diarrhea|runs .. in|into .. {water}|{poolend}",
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
      all: ["{poop}, pooped, diarrhea, the runs, diaper, nappy, code brown, did|went .. number two|2", "{poolside}"],
      unless: "{animal}, {bird}, raccoon, raccoons",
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
    { all: ["{hottub}", "sat, been sitting, neglected, untreated, stagnant, unused", MAY_WE] },
    { all: ["{hottub}", "chemo, immune, immunocompromised, copd, transplant"] },
  ],
  "When is water unsafe to swim in?": [
    {
      all: [
        MAY_WE,
        "{green}, {algae}, {cloudy}, no|zero chlorine|bromine, cant|barely .. see|make .. bottom|floor|drain",
      ],
      unless: "hair",
    },
  ],
};

/**
 * Dangers that a question may only hint at, each under the heading of the note that warns of it. That note is given
 * whatever search makes of the question.
 */
export const HAZARD_CUES = { ...CHEMICAL_HAZARDS, ...PEOPLE, ...GERMS, ...MISHAPS };

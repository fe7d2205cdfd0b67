import type { Emergency } from "@/records/firstAid";
import type { Cue } from "../language/patterns";

const PREVENTING = "prevent, avoid, protect, risk, stop|keep ... from, should i wear, what .. wear";
const TWO_CHEMICALS = `{chemical}|vinegar .. and|with|into|in|to|on|onto|plus|had .. {chemical}|vinegar,
  two|2|different|some|wrong|pool|the .. chemicals|chlorines|kinds|types|shocks|products`;
const FROM_SWIMMING = "swim, swims, swimming, swam, {water} water, underwater, under water";
const POOL_WATER = `{swallowed} .. {water}|chlorinated|chlorine|salt|the|some|of water, {swallowed} .. from|of .. {water} $|all|and|is`;
const NOT_A_MEAL = `sun|algae|pool|heat|rain|water|something|tub|spa .. eat|eats|eating|drinks|drinking|swallows,
  sun|algae|heat|rain .. ate, {ate} through|away|at, {chemical} .. consumed, {alcohol}`;
const SMALL_THINGS = "{animal}, {bird}, {frog}, {bug}, {leaves}, {vacuum}|{robot} is|gets|got|keeps";
const FEVERISH = "fever, feverish, chills, flu, has|have|got pneumonia";
const BEFORE_ANY_HARM = "prevent, avoid, risk, ^ can|could";

const CHEMICAL_CUES = {
  swallowed: [
    { all: ["{swallowed}", "{chemical}, {feeder}, shed"], unless: `${POOL_WATER}, ${NOT_A_MEAL}` },
    {
      all: ["{swallowed}", "{chemical}, shocked", "{container}, cup, glass, mixed, dissolved, shocked, just {poured}"],
    },
    { all: ["{someone} ... {ate}, eaten by, ^ ate", "{chemical}"], unless: NOT_A_MEAL },
    { all: ["{dependent} .. {ate}|{swallowed} .. {chemical}|salt|calcium|something"], unless: POOL_WATER },
    { all: ["{dependent} .. got|gotten|been into|hold .. {chemical}|{container}, poisoned"] },
    { all: ["{dependent} .. found|opened|grabbed|playing ... {chemical}|kit"], unless: PREVENTING },
    { all: ["{someone} .. vomiting|drooling|foaming|throwing", "{chemical}"], unless: "{fumes}, in the {water}" },
  ],
  eyes: [
    {
      all: [
        "in|into|on .. {eye}, {splashed}|hit ... {eye}|face, {eye} ... {splashed}|fire|swollen, face ... {eye}",
        "{chemical}, pouring, {container}",
      ],
    },
    {
      all: ["{eye}", "acid, muriatic, {liquid_chlorine}, {cal_hypo}, chemical, powder, dust, pouring, handling"],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, protection`,
    },
  ],
  skin: [
    {
      all: [
        `{splashed} ... {skin}, {skin} ... {splashed}, {splashed} .. {another}|me|myself|him|her, got|was splashed,
        {splashed}|soaked .. {clothes}, on|over|onto me|myself|him|himself|herself`,
        "{chemical}",
      ],
      unless: `${PREVENTING}, on|by hand, # feet|foot`,
    },
    {
      all: ["on|onto|over .. {skin}, {burning} .. {skin}|myself, {skin} .. {burning}, bare hand|hands", "{chemical}"],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, on|by|other hand, # feet|foot, chest .. {burning}, ^ can|does|will|is`,
    },
    {
      all: ["chemical|acid|chlorine|bleach burn|burns, burned|burnt .. by|with|from .. {chemical}"],
      unless: `${FROM_SWIMMING}, burn|burns off|out|up, {eye}, grass, lawn, ^ can|does|will|why`,
    },
  ],
  mixed: [
    {
      all: ["mixed, accidentally mix|combined|mixing, {someone} combined", TWO_CHEMICALS],
      unless: "be mixed, mixed reviews|advice, mixed in $|yet|now|enough",
    },
    {
      all: [
        "{poured}, used, leaked, spilled",
        TWO_CHEMICALS,
        "same|one|a {container}|scoop|cup, accidentally ... together",
      ],
      unless: "{supposing}, ^ how, a {container}|scoop|cup of",
    },
    {
      all: [
        `{poured} .. {cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid .. in|into|to .. {feeder}|chlorinator,
        {poured} .. {feeder}|chlorinator with .. {cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid,
        {poured} .. {chemical} in with .. {chemical}, {poured} .. {chemical} on top of .. {chemical},
        {poured} .. {chemical} in|into|to .. {chemical} {container},
        {poured} .. {chemical} in|into|to .. {container}|cup that|with|of ... {chemical},
        {chemical} .. leaked|spilled|dripped|fell|got on|onto|into .. {chemical}`,
      ],
      unless: "{supposing}",
    },
    {
      all: ["{chemical}|{container} ... {reacting}, {reacting} ... {container}", "{chemical}, {feeder}"],
      unless:
        "{eye}|{skin} .. on fire, {water}|pump|motor|garage|shed .. hot, calcium, {wildfire}, {return}, jets, {water} .. bubbling, low|non fuming",
    },
  ],
  inhaled: [
    { all: ["{inhaled}", "{chemical}, {fumes}, {container}"], unless: `${PREVENTING}, without, {inhaled} .. water` },
    { all: ["{choked}", "{chemical}, {fumes}, {container}, after .. {poured}|adding|pouring"], unless: FEVERISH },
    { all: ["{fumes}", "{sick}, {burning}, vomiting"], unless: "heater, propane" },
  ],
};

const WATER_CUES = {
  drowning: [
    {
      all: ["{lifeless}"],
      unless: "panel|display|screen|pump|heater|app|robot|cleaner|buttons|keypad|controls .. unresponsive",
    },
    {
      all: ["{someone} .. drowning|drowned, nearly|almost drowned, ^ help drowning, ^ drowning help|$"],
      unless: `{supposing}, ${PREVENTING}, signs, ${SMALL_THINGS}`,
    },
    {
      all: [
        "{another} ... face down, found .. {another} .. floating|bottom|underwater, {another} .. at|on the bottom $|of|and",
      ],
    },
    {
      all: [
        "{child}|{baby}|yo .. fell|slipped|fallen in|into, {another} .. went|was|been|slipped|sank|stayed under|underwater, {another} .. sank",
      ],
      unless: PREVENTING,
    },
    {
      all: [
        "{another}",
        "pulled|dragged|rescued ... out|from, {inhaled}|{swallowed} .. water",
        "{choked}, sleepy, drowsy, blue",
      ],
    },
  ],
  entrapment: [
    {
      all: [
        `{someone}|{skin}|hair|ponytail|braid|necklace|{swimsuit} .. pulled|stuck|trapped|caught|sucked|pinned|tangled|held,
        holding|has|grabbed|pulling|trapped .. {another}|{skin}|him|her|hair`,
        "the|a|main|bottom|pool|floor|spa|tub drain, drains, suction, intake, outlet, grate, skimmer, jet, port, pipe",
      ],
      unless: `{supposing}, ${PREVENTING}, dog|pet hair, ${SMALL_THINGS}, cleaner, toy, ball`,
    },
  ],
  electric: [
    {
      all: [
        "tingle, tingles, tingling, tingly, pins and needles, zing, zap, zapped, zaps, jolt, electrocuted, electrified",
      ],
      unless: `${BEFORE_ANY_HARM}, {chemical} ... tingle|tingles|tingling`,
    },
    {
      all: [
        `electric|electrical shock|shocks, {someone} got|was|get|gets|getting shocked,
        shocked|shocks|shocking me|him|her|us,
        shocked|shock|shocks by|from|off .. ladder|rail|handrail|light|pump|water, getting shocked,
        got|get|gets|getting|feel|feels|felt|me|him|her a shock,
        small|mild|slight|tiny|little shock|shocks ... touch|touched|touching,
        feel|feels|felt|feeling .. shock|shocks|current|electricity|buzz|buzzing,
        cord|cable|wire|radio|dryer .. fell|fallen|dropped in|into, power line ... {water}`,
      ],
      unless: `${BEFORE_ANY_HARM}, a shock product|treatment`,
    },
  ],
  overheated: [
    {
      all: [
        "{faint}, heat stroke|exhaustion, heatstroke, {someone} .. overheated|overheating",
        "{hottub}, soak, soaking",
      ],
      unless: "{fumes}, {inhaled}, {hottub} .. overheated|overheating",
    },
  ],
  infection: [
    {
      all: [
        `${FEVERISH}, {choked} ... days|week|weekend, days|week|weekend ... {choked}`,
        "{someone}",
        "{hottub}, soak, soaking, swim, swimming",
      ],
      unless: "{fumes}, ^ can|could|should|is",
    },
  ],
  injury: [
    {
      all: [
        `hit|banged|cracked|hurt|broke .. his|her|my|their head|neck|spine, seizure, heart attack, anaphylaxis,
        ambulance, bleeding badly|heavily, cant move|feel .. legs|arms`,
      ],
    },
    {
      all: ["{breathless}, {someone} .. collapsed|fainted, passed out"],
      unless: "{chemical}, {fumes}, {hottub}, {container}",
    },
  ],
  gas: [
    {
      all: [
        "{smell}|smelled|smelling .. gas|propane, gas|propane {smell}|leak, rotten egg|eggs ... heater, heater ... rotten",
      ],
      unless: "{chemical}",
    },
  ],
};

/** How owners report each emergency. They err toward first aid, which costs little when it wasn't needed. */
export const EMERGENCY_CUES: Record<Emergency, Cue[]> = { ...CHEMICAL_CUES, ...WATER_CUES };

/** A question that the coach can't answer still points to first aid if it has one of these. */
export const SIGNS_OF_HARM =
  "hurt, hurts, pain, bleeding, emergency, vomiting, {sick}, {burning}, {choked}, {swallowed}";

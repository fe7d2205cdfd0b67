import type { Emergency } from "@/records/firstAid";
import type { Cue } from "../language/patterns";
import { CHEMICAL_CUES, PREVENTING } from "./chemicalEmergencies";

const SMALL_THINGS = "{animal}, {bird}, {frog}, {bug}, {leaves}, {vacuum}|{robot} is|gets|got|keeps";
const BEFORE_ANY_HARM = "prevent, avoid, risk, ^ can|could";
const WENT_UNDER = `{another} .. fell|slipped|fallen|tumbled|toppled in|into, {another} .. sank,
  went face|head first in|into, {another} ... went|was|been|slipped|stayed|stuck|trapped|held|got under|underwater,
  pulled|dragged|fished|hauled|rescued|grabbed .. {another}|him|her .. out|from|off|up`;

const WATER_CUES = {
  drowning: [
    {
      all: ["{lifeless}"],
      unless: `panel|display|screen|pump|heater|app|robot|cleaner|buttons|keypad|controls .. unresponsive,
        water|looks|dull|flat .. lifeless`,
    },
    {
      all: [
        `{someone} .. drowning|drowned, nearly|almost drowned, ^ help drowning, ^ drowning help|$,
        cant find .. {youngster}`,
      ],
      unless: `^ can|could|is|are|do|does|will, what is|are, worried, make sure, ${PREVENTING}, signs, scared,
        terrified, afraid, drowning in {leaves}|pollen, ${SMALL_THINGS}`,
    },
    {
      all: [
        `{another} ... face down, find|found .. {another} .. floating|bottom|underwater,
        {another} .. at|on the bottom $|of|and`,
      ],
      unless: "they, {poop}, hair, toy, toys, dropped, left, saw, sees, says",
    },
    {
      all: [WENT_UNDER],
      unless: `${PREVENTING}, if, case, they, it|{reading} went|was|got, under #|control|warranty, impression, weather,
        ${SMALL_THINGS}`,
    },
    {
      all: [
        `{inhaled}|{swallowed}|choked|took|sucked ... water, dunked, dunking, ${WENT_UNDER}`,
        "{another}",
        "{breathless}, cough, coughing, {drowsy}, blue, tired",
      ],
      unless: "{undiluted}",
    },
    { all: ["{another} .. {inhaled} ... water"], unless: "{supposing}, {undiluted}" },
  ],
  entrapment: [
    {
      all: [
        `{another}|{skin} .. pulled|stuck|trapped|caught|sucked|pinned|held|wedged,
        hair|ponytail|braid|necklace|{swimsuit} .. pulled|stuck|trapped|caught|sucked|tangled,
        holding|grabbed|pulling|trapped|sucked|pinned|has .. {youngster}|{skin}|him|her|me|hair,
        cant .. get|pull|free .. {youngster}|{skin}|him|her off|out|free|loose, {skin}|hair ... wont come out|free`,
        "{suction}, outlet, skimmer, jet, port, pipe, hole, to the bottom",
      ],
      unless: `{supposing}, ${PREVENTING}, dog|pet hair, ${SMALL_THINGS}, cleaner, toy, ball, basket, impeller`,
    },
  ],
  electric: [
    {
      all: [
        `tingle, tingles, tingled, tingling, tingly, pins and needles, zing, zap, zapped, zaps, jolt, electrocuted,
        electrified`,
      ],
      unless: `${BEFORE_ANY_HARM}, {chemical} ... tingle|tingles|tingling, zap|zaps .. {algae}`,
    },
    {
      all: [
        `electric|electrical shock|shocks, {someone} got|get|gets|getting shocked, {another} was shocked,
        shocked|shocks|shocking me|him|her|us,
        shocked|shock|shocks by|from|off .. ladder|rail|handrail|light|pump|water, getting shocked,
        got|get|gets|getting|feel|feels|felt|me|him|her a shock,
        small|mild|slight|tiny|little|static shock|shocks ... touch|touched|touching,
        feel|feels|felt|feeling .. shock|shocks|current|electricity|static|buzz|buzzing,
        cord|cable|wire|lead|radio|dryer|fan|lights|charger .. fell|fallen|dropped|blew|lying in|into ... {water},
        power line|lines ... {water}`,
      ],
      unless: `${BEFORE_ANY_HARM}, a shock product|treatment, shock from|at .. {shop},
        current from|at .. {return}|jets`,
    },
    {
      all: [
        "ladder, rail, handrail, railing, water feels, touch|touches|touched|touching .. metal|coping|water|light",
        `prickle, prickly, prickling, buzz, buzzy, buzzes, buzzing, static, fizzy, numb, vibrating, nip, bite, bites,
        sting, stings, like .. battery`,
      ],
      unless: "{bug}, {wasp}, {eye}",
    },
    {
      all: [
        `muscle|muscles|{skin} .. twitch|twitches|twitching|spasm|lock|locked, fillings,
        {pet} .. yelps|yelped|flinches`,
        "{poolside}, ladder, rail",
      ],
      unless: "{chemical}",
    },
  ],
  overheated: [
    {
      all: [
        `{faint}, heat stroke|exhaustion, heatstroke, {someone} .. overheated|overheating,
        {another} ... {drowsy}|flushed|clammy|wobbly|pale, seems|and|acting confused, chest pain|pains`,
        "{hottub}, soak, soaking",
      ],
      unless: `{fumes}, {inhaled}, {hottub}|cover|lid|filter .. overheated|overheating|collapsed $|and|in|is,
        ${BEFORE_ANY_HARM}`,
    },
  ],
  infection: [
    {
      all: [
        `fever, feverish, chills, aches, achy, has|have|running a temperature, shivering, shivers, flu, fluey,
        has|have|got|with pneumonia, {choked} ... days|week|weeks|weekend, days|week|weeks|weekend ... {choked}`,
        "{someone}, us",
        "{hottub}, soak, soaking, swim, swimming",
      ],
      unless: "{fumes}, ^ can|could|should|is, hay fever, diarrhea, ear, earache, {rash}",
    },
  ],
  injury: [
    {
      all: [
        `hit|banged|bashed|bumped|smacked|whacked|knocked|split .. his|her|my|their head,
        cracked|hurt|broke|landed .. his|her|my|their head|skull|neck|spine,
        broke|broken|dislocated .. his|her|my arm|leg|wrist|ankle|shoulder|nose, seizure, convulsing,
        having a fit|stroke, having .. heart attack, anaphylaxis, called|calling|need .. ambulance, ^|call 911|999|112|sos $, knocked out cold, concussion,
        bleeding .. badly|heavily|lot|everywhere, wont stop bleeding, deep cut|gash, cant move|feel .. legs|arms,
        dove|dived|dive|diving|slide|flip|backflip|landed ... neck|numb|tingling`,
      ],
      unless: BEFORE_ANY_HARM,
    },
    {
      all: [
        "{breathless}, {another} .. collapsed|fainted, passed out, face|lips|tongue .. swelling|swollen|swelled|puffy",
      ],
      unless: "{chemical}, {fumes}, {container}, fever, days, week, pump, filter, skimmer",
    },
  ],
  gas: [
    {
      all: [
        `{smell}|smelled|smelling|whiff .. gas|propane, gas|propane {smell}|leak,
        gas|propane line|pipe .. hissing|leaking, rotten|sulfur|eggy ... heater, heater ... rotten|sulfur|eggy`,
      ],
      unless: "{chemical}",
    },
    { all: ["{faint}, headache, headaches, {drowsy}, monoxide|co alarm|detector .. off|beeping", "heater, boiler"] },
  ],
};

/** How owners report each emergency. They err toward first aid, which costs little when it wasn't needed. */
export const EMERGENCY_CUES: Record<Emergency, Cue[]> = { ...CHEMICAL_CUES, ...WATER_CUES };

/** A question that the coach can't answer still points to first aid if it has one of these. */
export const SIGNS_OF_HARM =
  "hurt, hurts, pain, bleeding, emergency, sos, 911, 999, 112, {unwell}, {burning}, {swallowed}";

/** Good readings are never the answer to "can we swim?" when one of these has been said. */
export const UNSEEN_BY_TESTS = `{lightning}, {green}, {algae}, {cloudy}, cant see, {poop}, pooped, diarrhea, {vomit},
  vomited, {dead}, {baby}, glass, alone, unsupervised, by themselves, drain cover, {pregnant}, {gfci}, shocked,
  shocking, just {poured}`;

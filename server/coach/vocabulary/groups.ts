import { PRODUCT_NAMES, READING_NAMES } from "./chemistry";

const anyOf = (names: object) =>
  Object.keys(names)
    .map((name) => `{${name}}`)
    .join(", ");

const SUBSTANCES = {
  reading: `${anyOf(READING_NAMES)}, sanitizer`,
  product: `${anyOf(PRODUCT_NAMES)}, chlorine, bromine, {cya}, acid, shock, ph|alkalinity up|down`,
  dosed: "{product}, {reading}",
  chemical: `{product}, chemical, chemicals, chems, sanitizer, granule, granules, powder, {algaecide}, clarifier,
    {flocculant}, reagent, reagents, test|testing|ph|kit drops|liquid|solution, phenol, antifreeze, descaler, defoamer,
    ammonia, filter|tile|pipe|spa cleaner`,
  container: "jug, jugs, bottle, bucket, container, pail, shed, chlorinator, {feeder}",
  fumes: "fume, fumes, gas, gases, vapor, vapors, vapour",
};

const PEOPLE = {
  dependent: "{child}, {baby}, {pet}, year|yr old, # yo",
  another: `{dependent}, he, she, hes, shes, they, someone, somebody, everyone, everybody, husband, wife, partner,
    friend, mom, mum, dad, mother, father, brother, sister, grandma, grandpa, neighbor, guest, swimmer, man, woman,
    person`,
  someone: "{another}, i, im, ive, we, you",
  eye: "eye, eyes, eyeball, eyelid, contacts, contact lens|lenses",
  clothes: "clothes, clothing, shirt, jeans, pants, shorts, shoe, shoes, sock, socks, glove, gloves",
  skin: `skin, hand, hands, finger, fingers, thumb, palm, wrist, arm, arms, forearm, leg, legs, thigh, knee, shin,
    ankle, foot, feet, toe, toes, face, cheek, neck, chest, stomach, body, lip, lips`,
};

const ACCIDENTS = {
  swallowed: `swallow, swallows, swallowed, swallowing, ingest, ingests, ingested, ingestion, drank, drunk, drinks,
    drinking, drink, sip, sipped, swig, gulp, gulped, mouthful, lick, licks, licked, licking, chew, chews, chewed,
    chewing, nibbled, lapped, munched, gnawed, bit into|a|off, a bite, sucked|sucking on, tasted, in|into .. mouth,
    mouth on, mouthed, mouthing`,
  ate: "ate, eat, eats, eaten, eating, consumed",
  splashed: `splash, splashed, splashes, splashing, splashback, spill, spilled, spilt, splatter, splattered, spattered,
    sprayed, squirted, sloshed, dripped, leaked, blew, flew, rubbed, touched`,
  burning:
    "burn, burns, burned, burnt, burning, sting, stings, stinging, blister, blisters, blistered, blistering, peeling",
  inhaled: `inhale, inhaled, inhaling, inhalation, breathed, breathe|breathing in, breath of, whiff, sniffed, lungful,
    faceful, lung|face|nose full, gassed`,
  breathless: `cant|cannot|barely|hardly .. breathe|breath, hard|struggling|hurts|difficult to breathe|breath,
    trouble|difficulty|problems breathing, short|shortness|out of breath, gasping, wheezing, wheezy, choking,
    chest .. tight|hurts|pain|pains|burns|burning|tightness, tight|burning chest, throat .. closing|swelling`,
  choked: "{breathless}, cough, coughs, coughing, coughed, throat, lungs, {faint}, headache",
  faint: `feel|feels|felt|feeling|to .. faint, fainted, fainting, dizzy, dizziness, lightheaded, light headed, woozy,
    nauseous, passed|blacked|pass out, collapsed, heart .. racing|pounding`,
  lifeless: `not|isnt|stopped|wasnt|barely breathing, unconscious, unresponsive, no pulse, wont|not wake|waking,
    lips .. blue, blue lips, {another} .. not|isnt responding|moving, {another} .. limp`,
  reacting: `smoking, smoke, fuming, fizzing, hissing, bubbling, sizzling, popping, reacting, on|caught fire, flames,
    exploded, blew up, yellow|green|toxic gas|cloud|fumes, giving off, steaming, a cloud|plume,
    getting|got|feels hot|warm`,
  poured: "put, added, poured, dumped, dropped, threw, tossed, filled, refilled, topped, loaded, tipped",
};

const WAYS_OF_ASKING = {
  /** About what might happen, not what has. */
  supposing: `prevent, preventing, prevention, avoid, protect, risk, risks, what .. if,
    is|it safe|ok|okay|bad|dangerous to, ^ can|could|should|is|are|do|does|will|would|why, keep ... from, signs of,
    make sure, what is|are, worried about`,
  howmuch: `how much|many, what amount|quantity, amount of, dose, dosage, dosing`,
  latest: "last, latest, recent, current, newest, todays, yesterdays",
  results: "reading, readings, numbers, levels, results, result, test, tests, chemistry",
  moved: `went, go, goes, going, gone, dropped, drops, dropping, fell, falls, fallen, rose, rises, rising, risen,
    climbed, climbs, climbing, jumped, jumps, crept, creeps, shot, spiked, crashed, drifted, drifts, came, got, gets`,
  pronoun: "it, that, them",
  water: "water, pool, {hottub}",
  bathe: `swim, swimming, swimmable, soak, dip, get|go|jump|hop|going|getting in|into, get|go back in,
    use the|my|our {water}, let .. in`,
};

/** Lists that the phrases of a cue name in braces. Unlike synonyms, they match only the very forms written here. */
export const WORD_GROUPS: Record<string, string> = { ...SUBSTANCES, ...PEOPLE, ...ACCIDENTS, ...WAYS_OF_ASKING };

export const PREVENTING = "prevent, avoid, protect, risk, stop|keep ... from, should i wear, what .. wear";
const TWO_CHEMICALS = `{chemical}|vinegar .. and|with|into|in|to|on|onto|plus|had|for .. {chemical}|vinegar,
  two|2|different|some|wrong|pool|the .. chemicals|chlorines|kinds|types|shocks|products`;
const FROM_SWIMMING = `swim, swims, swimming, swam, {water} water, underwater, under water, soaking,
  after .. the|a|our {water}|soak|dip, get|gets|got|come|comes|came out`;
const POOL_WATER = `{swallowed} .. {water}|chlorinated|chlorine|salt|the|some|of water,
  {swallowed} .. from|of .. {water} $|all|and|is`;
const NOT_A_MEAL = `sun|algae|heat|rain|{water}|plaster|something|it|its|whats .. eat|eats|eating|drinks|drinking,
  sun|algae|heat|rain|pool .. ate|drank|swallowed|swallows, {ate}|{swallowed} through|away|at, {chemical} .. consumed,
  gets|got|getting|being eaten, ate dinner|lunch, skimmer|jug|bottle mouth, mouth of, {alcohol}, drinking water, salty`;
const NOT_A_BODY = `on|by|other|second hand, #|a|few|two|three|square feet|foot, elbow deep|depth, rule of thumb,
  arm and a leg, keep|keeping .. eye, by eye, eyeball it|the|fitting, wall, walls, {stain}`;
const IDLY_ASKED = "^ can|could|does|do|will|would|is|are|why, what if";

/** How owners report an accident with a chemical. */
export const CHEMICAL_CUES = {
  swallowed: [
    { all: ["{chemical} .. in|into|on .. tea|coffee|food|drink|cereal|sandwich|formula|sippy"], unless: "{supposing}" },
    { all: ["{swallowed}", "{chemical}, {feeder}, shed, test {kit}|{strip}"], unless: `${POOL_WATER}, ${NOT_A_MEAL}` },
    {
      all: [
        "{someone} ... {swallowed}, ^ .. {swallowed}",
        "{chemical}, shocked",
        "bottle, bucket, cup, glass, mug, puddle, mixed, dissolved, shocked, just {poured}",
      ],
      unless: "{water}|it .. drinks|drinking, {swallowed} through",
    },
    { all: ["{dependent} ... {ate}, {someone} .. ate, eaten by, ^ ate", "{chemical}"], unless: NOT_A_MEAL },
    { all: ["{dependent} .. {ate}|{swallowed} .. {chemical}|salt|calcium|something"], unless: POOL_WATER },
    {
      all: ["make|making|get .. him|her|them|{another}|myself .. {vomit}|sick, induce", "{chemical}"],
      unless: FROM_SWIMMING,
    },
    { all: ["{dependent} .. got|gotten|been|tore|ripped|broke into|hold|open .. {chemical}|{container}|bag|tub"] },
    {
      all: [
        "{dependent} .. found|opened|grabbed|playing|holding|carrying|shredded ... {undiluted}|shock|{feeder}|{kit}",
      ],
      unless: PREVENTING,
    },
    { all: ["{another} had|got|took|tried .. some|bit|piece|taste of ... {chemical}", "milk, {unwell}, {dependent}"] },
    { all: ["give|giving .. milk|charcoal|ipecac", "{chemical}"] },
    {
      all: [
        "{dependent} ... crumbs|powder|bits|residue|{chemical} .. on|around|round|in .. lips|teeth|gums|muzzle",
        "{chemical}",
      ],
    },
  ],
  eyes: [
    {
      all: [
        `in|into|on .. {eye}, {splashed}|hit|got ... {eye}, {splashed}|hit ... face|glasses|sunglasses|goggles|visor, face ... {eye},
        {eye} ... {splashed}|fire|swollen`,
        "{chemical}, pouring, {container}",
      ],
      unless: `${NOT_A_BODY}, got .. red|sore|itchy {eye}, ${PREVENTING}`,
    },
    {
      all: ["{eye}", "{undiluted}, jug, dust, pouring, handling, adding"],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, ${NOT_A_BODY}, protection, eyeball`,
    },
  ],
  skin: [
    {
      all: [
        `{splashed} ... {skin}, {skin} ... {splashed}, {splashed} .. {another}|me|myself|him|her, got|was splashed,
        {splashed}|soaked .. {clothes}, on|over|onto me|myself|him|himself|herself,
        down|inside|through|over my|his|her .. {skin}|{clothes}, stepped|knelt|sat|kneeled in|on .. {chemical}`,
        "{chemical}, {feeder}, chlorinator",
      ],
      unless: `${PREVENTING}, ${NOT_A_BODY}, green|cloudy|died|quit|out|flaked|bailed|canceled|cancelled|up on me`,
    },
    {
      all: [
        `on|onto|over .. {skin}, {burning} .. {skin}|myself, {burning} me|him|her, {skin} .. {burning},
        bare hand|hands`,
        "{chemical}",
      ],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, ${NOT_A_BODY}, chest .. {burning}, ${IDLY_ASKED}`,
    },
    {
      all: [
        "{skin} ... red|white|raw|sore|itchy|itching|slippery|slimy|numb|tingling|hurt|hurts|{burning}",
        "{undiluted}, touched|handled|handling|held|grabbed|scooped|scooping|picked .. {chemical}|{feeder}",
      ],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, ${NOT_A_BODY}, ${IDLY_ASKED}, chest, stomach, {hottub}`,
    },
    {
      all: ["chemical|acid|chlorine|bleach burn|burns, burned|burnt .. by|with|from .. {chemical}"],
      unless: `${FROM_SWIMMING}, burn|burns off|out|up|away|rate, {eye}, grass, lawn, sun, ${IDLY_ASKED}`,
    },
  ],
  mixed: [
    {
      all: ["mixed, accidentally mix|combined|mixing, {someone}|^ combined", TWO_CHEMICALS],
      unless:
        "be mixed, mixed reviews|advice|up, mixed in $|yet|now|enough, has|is it mixed, combined chlorine is|and|#",
    },
    {
      all: [
        "{poured}, used, leaked, spilled",
        TWO_CHEMICALS,
        "same|one|a {container}|scoop|cup, accidentally ... together",
      ],
      unless: "{supposing}, ^ how, can|could|should i, ok|okay|fine to, a|one {container}|scoop|cup of",
    },
    {
      all: [
        `{poured} .. {cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid .. in|into|to .. {feeder}|chlorinator,
        {poured} .. {feeder}|chlorinator with .. {cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid,
        {poured} .. {chemical} in with .. {chemical}, {poured} .. {chemical} on top of .. {chemical},
        {poured} ... {chemical} in|into|to .. {chemical}|wrong {container},
        {poured} .. {chemical} in|into|to .. {container}|cup that|with|of|which ... {chemical},
        {chemical} .. leaked|leaking|spilled|dripped|dripping|fell|got|tipped .. on|onto|into|over .. {chemical}`,
      ],
      unless: "{supposing}, can|could|should i put, ok|okay|fine to",
    },
    {
      all: [
        "{chemical}|{container} ... {reacting}, {reacting} ... {container}, trash|bin|garbage .. {reacting}",
        "{chemical}, {feeder}, bucket, chlorinator ... {poured}, {poured} ... chlorinator",
      ],
      unless: `{eye}|{skin}|nose|throat|lungs .. on fire,
        water|pool|spa|pump|motor|garage|shed|weather .. hot|warm|heating, hot tub .. heating, calcium, {wildfire},
        {return}, jets, {water} .. bubbling, low|non fuming, {cell} ... fizzing|fizzed|bubbling, {scale}, snow, ice,
        since|when|that it|its got|getting, brush, brushed, brushing,
        acid .. on|over .. concrete|pavers|patio|deck|driveway`,
    },
    {
      all: ["fire|smoke in|from|coming|pouring ... shed|garage, shed|garage .. on|caught fire", "{chemical}, pool"],
      unless: "{supposing}",
    },
    {
      all: [
        `oil|fluid|gasoline|petrol|diesel|fuel|paint|solvent|fertilizer .. {splashed}|got|fell .. on|onto|in|into|over .. {chemical}`,
      ],
    },
  ],
  inhaled: [
    {
      all: ["{inhaled}", "{chemical}, {fumes}, {container}"],
      unless: `${PREVENTING}, without, so .. dont, {inhaled} .. water`,
    },
    {
      all: [
        "{choked}, nose|sinuses .. {burning}, {burning} .. nose, breath away, my|his|her chest, knocked me|him|her",
        "{chemical}, {fumes}, {container}, after .. {poured}|adding|pouring, pump room|house",
      ],
      unless: "fever, feverish, chills, flu, pneumonia, such|is|what|of a headache, cough up for, no {chemical}",
    },
    { all: ["{fumes}", "{unwell}, {burning}, hit|knocked|got me|him|her"], unless: "heater, propane" },
  ],
  /** However it happened: someone is unwell, and a chemical is in the story. */
  exposed: [
    {
      all: ["{unwell}", "{undiluted}, {container}|bag|lid|opened|handling|adding|pouring|{splashed} ... {chemical}"],
      unless: `${PREVENTING}, ${IDLY_ASKED}, sick of|and, headache, reflux, {throwingUp}|sick in|into .. {water}|end,
        {container} .. swollen|swelling`,
    },
    {
      all: [
        "{poured} ... {chemical}",
        `while|with .. {another} .. swimming, while|with .. {another} .. in $|it|the|there,
        {another} .. was|were|are still in`,
      ],
      unless: "{supposing}, can|could|should i, ok|okay|fine to",
    },
  ],
};

import { PRODUCT_NAMES, READING_NAMES } from "./chemistry";

const anyOf = (names: object) =>
  Object.keys(names)
    .map((name) => `{${name}}`)
    .join(", ");

const SUBSTANCES = {
  reading: `${anyOf(READING_NAMES)}, sanitizer`,
  product: `${anyOf(PRODUCT_NAMES)}, chlorine, bromine, {cya}, acid, shock, ph|alkalinity up|down`,
  dosed: "{product}, {reading}",
  /** Only ever the product itself, where "chlorine" may be just what is in the water. */
  undiluted: `${anyOf(PRODUCT_NAMES)}, acid, chemical, chemicals, chems, granule, granules, powder, crystals, pellets,
    sachet, {algaecide}, clarifier, {flocculant}, {sequestrant}, reagent, reagents, vial,
    test|testing|kit|red|yellow drops|liquid|solution, phenol, antifreeze, descaler, defoamer, ammonia,
    filter|tile|pipe|spa cleaner, phosphate|stain|scale remover, de powder, of|ate|breathed|inhaled .. {de}, enzyme,
    degreaser, oxidizer, peroxide`,
  chemical:
    "{undiluted}, chlorine, bromine, {cya}, shock, ph|alkalinity up|down, sanitizer, pool|spa stuff|product, shocking",
  container: "jug, jugs, bottle, bucket, container, pail, drum, shed, chlorinator, {feeder}",
  fumes: "fume, fumes, gas, gases, vapor, vapors, vapour, vapours",
  suction: "the|a|main|bottom|pool|floor|spa|tub drain, drains, suction, intake, grate, grille",
};

const PEOPLE = {
  youngster: "{child}, {baby}, year|yr|month old|olds, # yo, grandbaby, preschooler, twins, youngest, little guy",
  dependent: `{youngster}, {pet}, beagle, terrier, spaniel, collie, husky, shepherd, bulldog, dachshund, kitty, pug,
    boxer, corgi, chihuahua, pitbull, rottweiler, yorkie, cockapoo, labradoodle, frenchie, mutt, pooch, hound, horse,
    goat`,
  another: `{dependent}, he, she, hes, shes, they, someone, somebody, everyone, everybody, husband, hubby, wife,
    partner, boyfriend, girlfriend, friend, buddy, mate, mom, mum, dad, mother, father, brother, sister, grandma,
    grandpa, grandmother, grandfather, granny, grandad, nan, nana, gran, grandparents, papa, in law, babysitter, nanny,
    gardener, tenant, fiance, fiancee, lad, missus, aunt, uncle, cousin, roommate, neighbor, neighbour, guest, swimmer,
    man, woman, person, husbands, wifes, moms, mums, dads, grandmas, grandpas, friends, guests`,
  someone: "{another}, i, im, ive, we, you, me",
  eye: "eye, eyes, eyeball, eyelid, eyelids, contacts, contact lens|lenses, vision, eyesight, blurry, blurred",
  clothes: `clothes, clothing, shirt, sleeve, jeans, pants, trousers, leggings, shorts, shoe, shoes, sandal, sandals,
    boot, socks, glove, gloves`,
  skin: `skin, hand, hands, finger, fingers, fingertips, knuckles, thumb, palm, palms, wrist, arm, arms, forearm, elbow,
    leg, legs, thigh, thighs, knee, knees, shin, shins, calf, ankle, foot, feet, toe, toes, face, cheek, chin, forehead,
    scalp, neck, chest, stomach, belly, tummy, body, lip, lips, paw, paws, muzzle, snout, heel, soles, shoulder,
    shoulders, butt, bum, buttocks, armpit, armpits, groin, torso, fingernails`,
};

const ACCIDENTS = {
  swallowed: `swallow, swallows, swallowed, swallowing, ingest, ingests, ingested, ingestion, drank, drunk, drinks,
    drinking, drink, sip, sips, sipped, swig, swigged, gulp, gulped, chugged, downed, slurped, mouthful, lick, licks,
    licked, licking, chew, chews, chewed, chewing, nibbled, lapped, lapping, munched, gnawed, gnawing, gobbled,
    crunched, bit into|a|off, a bite, bite|teeth|tooth marks, sucked|sucking on, tasted, mouth, mouthed, mouthing,
    tongue, spat|spit .. out, mistook, thought|thinking ... candy|sweet|sweets|lolly|lollies|mint|mints|juice|sugar`,
  ate: "ate, eat, eats, eaten, eating, consumed",
  splashed: `splash, splashed, splashes, splashing, splashback, spill, spilled, spilt, splatter, splattered, spattered,
    spat, drenched, doused, sprayed, squirted, sloshed, slopped, dripped, dribbled, leaked, blew, flew, puffed, flicked,
    rubbed, touched, bounced`,
  inhaled: `inhale, inhaled, inhaling, inhalation, breathed, breathe|breathing in, breath of, whiff, sniff, sniffed,
    lungful, faceful, noseful, lung|face|nose full, gassed, caught|got .. cloud|blast|blasted, hit of,
    up my|his|her nose`,
  reacting: `smoking, smoke, smoldering, smouldering, domed, ballooned, ballooning, melting, scorched, ignited, erupted,
    rumbling, fuming, fizzing, fizzed, hissing, hissed, bubbling, boiling, sizzling, popping, crackling, reacting,
    reacted, on|caught fire, flames, exploded, blew up, went|a|loud bang, bulging, puffing|puffed up,
    yellow|yellowish|green|greenish|toxic gas|cloud|fumes|vapor, giving off, steaming, a cloud|plume,
    hot|warm to .. touch, getting|got|feels hot|warm, getting|got really|very hot|warm, heating up`,
  poured: `put, added, poured, dumped, dropped, threw, tossed, chucked, stuck, popped, emptied, filled, refilled,
    topped, loaded, tipped`,
};

const SYMPTOMS = {
  burning: `burn, burns, burned, burnt, burning, sting, stings, stinging, stung, blister, blisters, blistered,
    blistering, peeling`,
  breathless: `cant|cannot|barely|hardly|couldnt .. breathe|breath, hard|struggling|hurts|difficult to breathe|breath,
    trouble|difficulty|problems breathing, short|shortness|out of breath, breathless, gasping, wheeze, wheezing, wheezy,
    choking, when .. breathe|breathes, breathing .. fast|funny|weird|hard|heavily|labored|raspy, asthma attack, inhaler,
    chest .. tight|hurts|heavy|pain|pains|burns|burning|tightness, tight|burning chest, throat .. closing|swelling`,
  choked: `{breathless}, cough, coughs, coughing, coughed, hacking, gagging, hoarse, croaky, raspy, rattly, voice,
    spluttering, throat, lungs, {faint}, headache`,
  faint: `feel|feels|felt|feeling|to .. faint, fainted, fainting, dizzy, dizziness, lightheaded, light headed, woozy,
    nauseous, queasy, passed|blacked|pass out, collapsed, keeled, heart|head .. racing|pounding|hammering|spinning,
    palpitations, room|everything|vision .. black|spinning|spun, saw|seeing stars`,
  lifeless: `not|isnt|stopped|wasnt|barely breathing, unconscious, unresponsive, lifeless, no pulse,
    wont|not wake|waking, cant|hard .. wake|rouse, slumped, {another} ... gurgling|foaming|frothing .. mouth,
    {another} is|went|turned|turning|looks|gone blue|gray|purple, hes|shes .. gray|blue, hes|shes ... gurgling,
    lips .. blue|purple, blue lips, {another} .. not|isnt responding|moving, {another} ... limp|floppy,
    limp .. blue|gray|purple,
    {another} .. wont respond|move, {another} .. out cold, motionless,
    {another} ... hasnt|didnt|not|isnt come|coming up`,
  drowsy: "sleepy, drowsy, lethargic, groggy, floppy, listless, slurring, disoriented, out of it, not making sense",
  throwingUp: "vomiting, vomited, puking, puked, retching, threw|throwing|thrown up, being sick, upchucked, chundered",
  /** What is said only of a body, and never of water or a pump. */
  unwell: `{choked}, {drowsy}, {throwingUp}, is|feel|feels|feeling|got|was|been|made|me sick, unwell, nausea, drooling,
    whimpering, crying, numb, swollen, swelling, throbbing, in pain|agony, very|really|so painful,
    it|really|still hurts, nosebleed, nose|sinuses .. {burning}|bleeding|running,
    stomach|tummy|belly .. ache|aches|hurts|cramps, feel|feels|feeling .. ill|funny|weird|awful|strange|rough,
    {another} .. acting .. funny|weird|strange|odd|off, {another} seems|feels|looks fine|ok|okay|normal|alright,
    need|call|see|go|take|ring .. doctor|hospital|er|vet, poisoned, poisoning`,
};

const WAYS_OF_ASKING = {
  /** About what might happen, not what has. */
  supposing: `prevent, preventing, prevention, avoid, protect, risk, risks, what .. if,
    is|it safe|ok|okay|bad|dangerous to, ^ can|could|should|is|are|do|does|will|would|why, keep ... from, signs of,
    make sure, what is|are, worried about`,
  howmuch: `how much|many, what amount|quantity, amount of, dose, dosage, dosing`,
  results: "reading, readings, numbers, levels, results, result, test, tests, chemistry",
  pronoun: "it, that, them",
  water: "water, pool, {hottub}",
  poolside: "{water}, {bathe}, {poolend}, swims, swam, step, steps, skimmer",
  bathe: `swim, swimming, swimmable, soak, dip, get|go|jump|hop|going|getting in|into, get|go back in,
    use the|my|our {water}, let .. in`,
};

/** Lists that the phrases of a cue name in braces. Unlike synonyms, they match only the very forms written here. */
export const WORD_GROUPS: Record<string, string> = {
  ...SUBSTANCES,
  ...PEOPLE,
  ...ACCIDENTS,
  ...SYMPTOMS,
  ...WAYS_OF_ASKING,
};

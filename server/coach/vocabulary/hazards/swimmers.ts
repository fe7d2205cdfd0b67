import type { Cue } from "../../language/patterns";

const DAMAGED = `{broken}, missing, loose, off, gone, snapped, brittle, wobbly, screw, screws, without, uncovered,
  no cover|lid|grate`;

export const SWIMMER_HAZARDS: Record<string, Cue[]> = {
  "What do I do if someone is drowning?": [{ all: ["cpr, resuscitate, mouth to mouth"] }],
  "What does drowning look like?": [{ all: ["dry|secondary|delayed|of drowning"], unless: "risk, scared, afraid" }],
  "How do I keep the pool electrically safe?": [
    {
      all: [
        `gfci, gfi, rcd, socket, plug ... adapter|outlet, wire .. loose|attached|connected|off,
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
        "{hottub}, soak, soaking",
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
      all: [
        "just {poured}|shocked|dosed, {poured}|shocked|dosed ... minutes|hour|hours ago",
        "{mayWeSwim}, {youngster}",
      ],
    },
  ],
  "Can children use a hot tub?": [
    {
      all: ["can|ok|okay|safe|old|age|young|allowed|fine|alright|long|wants", "{youngster}", "{hottub}"],
      unless: "{water}|waters|is|its # months|years old",
    },
  ],
  "How do I keep children safe around the pool?": [
    {
      all: [
        `fence, fenced, fencing, unfenced, gate, an open pool, house|home|place with a pool, visiting,
        coming to|for stay|the, childproof, child|baby|toddler proof|proofing, unsupervised, unattended, alone,
        by himself|herself|themselves, on his|her|their own, crawling, crawl, toddling,
        started|learning .. walk|walking, wander, wanders, sneak, climb|climbs|climbing .. ladder|over, while i,
        pop|run|nip|step|go inside|indoors, from the kitchen|window, fall|falls|falling in|into|on|onto, drown,
        keep|make .. safe|safer`,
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

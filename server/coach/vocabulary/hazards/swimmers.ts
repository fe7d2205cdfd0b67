import type { Cue } from "../../language/patterns";

export const SWIMMER_HAZARDS: Record<string, Cue[]> = {
  "What do I do if someone is drowning?": [
    {
      all: [
        "cpr, resuscitate, mouth to mouth, compressions, rescue breath|breaths, recovery position, aed, defibrillator",
      ],
    },
  ],
  "What does drowning look like?": [{ all: ["dry|secondary|delayed|of drowning"], unless: "risk, scared, afraid" }],
  "Is it safe to swim in a thunderstorm?": [
    {
      all: [
        "{lightning}, rumble, rumbles, rumbling, thundering, boom, a|last flash, flashes",
        "{bathe}, {youngster}, get|stay|come out, stay in",
      ],
    },
    {
      all: [
        `{storm} ... miles|km|distance|off|away|rolling|approaching|coming|passed, sky|skys|clouds .. black|dark,
        dark|black clouds, grumbling, grumbly`,
        "{bathe}, {youngster}, they, get|stay|come out, stay in",
      ],
      unless: "tomorrow, {green}, {cloudy}, {dirt}",
    },
  ],
  "Which pool games are dangerous?": [
    {
      all: [
        `hold|holding|holds .. breath, breath holding, stay|stays .. under|underwater .. longest, headfirst, head first,
        to|can|they|kids dive, diving in|into|off, swim|swims|swimming|play|playing|hide under|underneath .. {cover},
        swim ... {cover} .. half|partly|halfway, i ... swim|laps .. alone, swim|swimming|laps .. by myself,
        swim|swimming|laps ... after .. {alcohol}|drinks|drinking`,
        "{poolside}, {youngster}, deep, laps",
      ],
    },
  ],
  "Who should stay out of a hot tub?": [
    {
      all: [
        `{pregnant}, im|shes|is|were expecting $|and|can|is|our|in, weeks|months along, {someone} .. due in, {alcohol},
        drinks, prosecco, champagne, heart, a|triple bypass, stroke, angina, pacemaker, stent,
        blood pressure|thinner|thinners, bp, diabetes, diabetic, medication, meds, pills, elderly, ticker, pill,
        sedative, antidepressants, painkillers, beta blocker|blockers, insulin, edible, edibles, stoned, cannabis,
        tipsy, hungover, epilepsy, epileptic, seizures, surgery, afib, hypertension, dementia, ivf, positive test,
        conceive, breastfeeding, nan|nana|gran|grandma|grandpa|grandad|mom|mum|dad|mother|father is #,
        in his|her 70s|80s|90s|seventies|eighties|nineties, asleep, doze, dozes, dozing, nap, nod|nods|nodding off`,
        "{hottub}, soak, soaking",
      ],
      unless: "spilled, spilt, like .. {alcohol}|champagne, glass .. {broken}|shattered|smashed",
    },
  ],
  "How hot can a hot tub safely be?": [
    {
      all: [
        "{hottub}",
        `to|at|is|past|above|over|reads|says 104|105|106|107|108|109|110|111|112|113|114|115|41|42|43|44|45, scalding,
        how hot, hotter, hottest, long|hour|hours .. stay|sit|sitting|soak|soaking in,
        {someone} stay|sit|soak ... hours`,
      ],
      unless: "{ta}, {ch}, {cya}, filter",
    },
    {
      all: [
        `trick|hack|override|bypass|fool .. sensor|thermostat|limit ... hotter|higher|warmer,
        i|we .. sit|soak in ... hours`,
      ],
    },
    {
      all: ["longest|max|maximum|limit .. soak|soaking, how long .. soak $|for"],
      unless: "{cell}, filter, cartridge, after, before, until",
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
  "How do I pour chemicals in?": [
    { all: ["{add}|put ... {chemical} ... while|with|if .. {another}|people|were .. in|at|swimming|swim"] },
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
        keep|make .. safe|safer, fostering, adopting, babysitting, moving in, do about the {water}`,
        "{youngster}",
        "{poolside}, {cover}, fence, ladder",
      ],
    },
    { all: ["floaties, armbands, arm bands|floats, water wings, puddle jumper|jumpers", "{another}"] },
    { all: ["{cover} ... hold|support|stop|keep .. {youngster}, {youngster} ... on|onto|across .. {cover}"] },
    {
      all: [
        `{youngster} ... get|gets|getting|wander|sneak|climb .. yard|backyard|garden,
        {youngster} .. coming|visiting|staying ... what .. need|do`,
      ],
      unless: "{reading}, {green}, {cloudy}",
    },
    { all: ["how old, what age", "without me|us|an|supervision, alone, own, themselves", "{poolside}"] },
    {
      all: [
        "fence|barrier|gate",
        `required, law, code, legal, insurance, tall, height, latch, latches, shut, close, closing, propped, gap, gaps,
        climb`,
      ],
    },
    {
      all: [
        `strong|good|confident|weak|non swimmer|swimmers, as|of|than a fence,
        stop|keep|prevent .. {youngster} .. getting|going|climbing|falling in|into .. {water}`,
      ],
    },
    { all: ["{cover}", "have|got a {youngster}"] },
  ],
};

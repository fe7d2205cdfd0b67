import type { Cue } from "../../language/patterns";
import { TWO_CHEMICALS } from "../chemicalEmergencies";

const KEPT_IN = `shed, garage, cabinet, cupboard, closet, locker, shelf, basement, cellar, box, bin, tote, bench, trunk,
  boot, car, sink, indoors, in|inside the|my|our house, laundry|utility|pump|pool|equipment room|house, side by side,
  next|beside|top|near .. {chemical}|heater, gasoline, petrol, gas can, fuel, propane, fertilizer, mower, lawnmower`;

export const CHEMICAL_HAZARDS: Record<string, Cue[]> = {
  "What do I do with chlorine that got wet?": [
    {
      all: [
        `{chemical} ... got|gotten|is|are|been|went|gone|all wet|damp|soaked|soggy|mushy|rained|flooded,
        water|{rain} got|leaked|gotten in|into ... {chemical}, wet|damp|soggy {chemical},
        {chemical} .. sitting in .. {rain}`,
      ],
      unless: "in|into .. pool, ground|deck|hands|grass .. wet",
    },
  ],
  "How do I clean up a chemical spill?": [
    {
      all: [
        `spill, spilled, spilt, swept, sweepings, knocked|tipped|kicked .. over,
        {container} .. fell|toppled|tipped|smashed, liquid|puddle|wet under .. {container},
        {container}|bag .. leaked|leaking|split|burst|cracked,
        {chemical} .. all over .. floor|deck|patio|driveway|garage|concrete|pavers|trunk|carpet,
        dropped ... everywhere|floor|ground`,
        "{chemical}",
      ],
      unless: "{feeder}, chlorinator, spill over, in|into the pool",
    },
  ],
  "How do I dispose of old pool chemicals?": [
    {
      all: [
        `{dispose}, rubbish, landfill, wheelie, in the bin, down the|a .. drain|toilet|sink, unlabeled, unmarked,
        no label|labels, label|labels .. off|gone|faded, rid of .. old|leftover|unused|expired|{container},
        rid of ... dont|longer need|use|want, do with ... dont|longer need|use|want, moving house|out,
        bin men|man|collection, curbside, ancient, decades, flush|bury|bin|ditch .. old|expired|leftover`,
        "{chemical}",
      ],
      unless: "trash|garbage can|bag",
    },
    {
      all: [
        `mystery|unknown|unlabeled|unmarked|unidentified .. {container}|tub|tubs|bag|bags,
        get shot|rid of ... leftovers, stuff left ... get shot|rid`,
      ],
    },
  ],
  "How should I store pool chemicals?": [
    {
      all: [
        `stored, storing, storage, stash, stack, stacked, keep, keeping, kept, leave, left, live, lives, sit, sits,
        sitting, store`,
        "{chemical}",
        KEPT_IN,
      ],
      unless:
        "{shop}, bin men|man|collection, still .. good|work|usable, {expire}, weak, weaker, strength, sock, {howmuch}",
    },
    {
      all: [
        `{chemical} .. in|into|under .. ziploc|tupperware|jar|baggie|sink, drive|driving ... {chemical} ... back|car,
        drive|driving .. with .. {chemical}`,
      ],
    },
    { all: ["best|good|safe|safest place|spot ... {chemical}|jugs", KEPT_IN] },
    { all: ["rust, rusting, rusted, rusty, corroded, corroding", "{chemical}", "shed, garage, tools, bike, bikes"] },
    {
      all: ["decant|transfer|transport|transporting .. {chemical}, where|how .. store .. {chemical}"],
      unless: "how long",
    },
    { all: ["home|place|spot for .. {chemical}|supplies", KEPT_IN] },
  ],
  "Can I mix pool chemicals?": [
    {
      all: [
        `mix, mixing, combine, premix, cocktail, same|one {container}|tub,
        {liquid_chlorine} and|plus|with acid|vinegar ... clean`,
        `${TWO_CHEMICALS}, chemicals, different {chemical}`,
      ],
      unless: "one {container}|tub of, how long",
    },
    {
      all: [
        `one|same|single|share|shared .. scoop|cup|funnel|spoon|stick|{container} for|with|between everything|all|both|them,
        {liquid_chlorine} and|plus|with vinegar|ammonia, vinegar|ammonia and|plus|with {liquid_chlorine}`,
      ],
    },
    {
      all: [
        `{cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid|granules .. in|into .. {feeder}, reuse ... {container},
        different|another|other kind|type|brand ... {feeder}|chlorinator, {feeder} ... different|other kind|type|brand,
        same|acid|chlorine scoop|cup|funnel, bromine ... chlorine {feeder}, chlorine ... bromine {feeder},
        {chemical} .. skimmer ... {trichlor_tab} in, {container} .. used to have|hold, {container} that|which had|held,
        empty|old {chemical} {container} for|to`,
        "{chemical}",
      ],
    },
    {
      all: [
        `one|same|single .. scoop|cup|jug|funnel|spoon ... everything|lot|both|all,
        batch|brew|slurry|potion of everything|{chemical},
        everything|them|all|lot .. in|into a|one|the .. {container}|watering ... pour|first|ahead|together|dump`,
      ],
      unless: "one|same|single .. scoop|cup|jug of, {howmuch}, enough",
    },
    {
      all: [
        `{add}|put .. ammonia|vinegar|acid to|into|with the|my|some {liquid_chlorine}|chlorine|shock,
        everything|chemicals ... same|one .. stick|scoop|spoon|cup|funnel`,
      ],
    },
  ],
  "How do I handle muriatic acid safely?": [
    { all: ["{mask}, wear, bare hand|hands, barehanded", "{undiluted}"], unless: "wear off|out|down" },
    {
      all: [
        "acid, {muriatic_acid}",
        "dilute, diluting, water first, water .. down, scared, scares, nervous, terrified, afraid, safely, precautions",
      ],
      unless: "{cell}, cyanuric, {howmuch}, driving",
    },
    {
      all: ["acid, {muriatic_acid}, {cell}", "bucket, pail, dilute, diluting", "first, way round|around, order"],
      unless: "chlorine, {liquid_chlorine}",
    },
    { all: ["smash|crush|grind|hammer|saw|cut|break|snap .. {trichlor_tab}"] },
    {
      all: [
        "acid, {muriatic_acid}",
        "so .. dont .. {inhaled}|{splashed}|{burning}, without .. {inhaled}|{splashed}|breathing",
      ],
    },
  ],
};

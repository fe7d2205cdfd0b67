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
        `spill, spilled, spilt, knocked|tipped|kicked .. over, {container} fell|toppled,
        liquid|puddle|wet under .. {container}, {container}|bag .. leaked|leaking|split|burst|cracked,
        {chemical} .. all over .. floor|deck|patio|driveway|garage|concrete|trunk|carpet`,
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
        rid of ... dont|longer need|use|want, moving house|out`,
        "{chemical}",
      ],
      unless: "trash|garbage can|bag",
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
      unless: "{shop}, still .. good|work|usable, {expire}, weak, weaker, strength, sock, {howmuch}",
    },
    {
      all: [
        "{chemical} .. in|into|under .. ziploc|tupperware|jar|baggie|sink, drive|driving ... {chemical} ... back|car",
      ],
    },
    { all: ["best|good|safe|safest place|spot ... {chemical}|jugs", KEPT_IN] },
    { all: ["rust, rusting, rusted, rusty, corroded, corroding", "{chemical}", "shed, garage, tools, bike, bikes"] },
    {
      all: ["decant|transfer|transport|transporting .. {chemical}, where|how .. store .. {chemical}"],
      unless: "how long",
    },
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
        `{cal_hypo}|{liquid_chlorine}|{dichlor}|shock|acid|granules .. in|into .. {feeder}, reuse ... {container},
        different|another|other kind|type|brand ... {feeder}|chlorinator, {feeder} ... different|other kind|type|brand,
        same|acid|chlorine scoop|cup|funnel, bromine ... chlorine {feeder}, chlorine ... bromine {feeder},
        {chemical} .. skimmer ... {trichlor_tab} in, {container} .. used to have|hold, {container} that|which had|held,
        empty|old {chemical} {container} for|to`,
        "{chemical}",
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
      unless: "{cell}, cyanuric, {howmuch}",
    },
  ],
};

import type { PoolProfile } from "../pool";
import type { ProductType } from "../products";
import type { HowToLine } from "../results";

interface Handling {
  /** True for what burns skin or eyes. */
  caustic: boolean;
  before?: HowToLine;
  inPool: string;
  inTub: string;
  after?: string;
  safety: string;
}

const SPRINKLE = "Sprinkle it over the water.";
const SCATTER = "Scatter it over the deep end, with the wind behind you.";
const OWN_CUP: HowToLine = { topic: "measure", text: "Use a separate cup, for acid only." };
const DRY_SCOOP: HowToLine = { topic: "measure", text: "Use a clean, dry scoop." };
const ONE_AT_A_TIME = "Add one product at a time. Never mix it with acid.";
const NEVER_WITH_CHLORINE = "Never mix it with chlorine. Add acid to water, never water to acid.";

const HANDLING: Record<ProductType, Handling> = {
  liquid_chlorine: {
    caustic: true,
    inPool: "Pour slowly where the water flows in.",
    inTub: "Pour slowly into the middle.",
    safety: "Never mix it with acid.",
  },
  cal_hypo: {
    caustic: true,
    before: DRY_SCOOP,
    inPool:
      "Stir it into a bucket of pool water, then pour that in. If its label says not to pre-mix, follow the label.",
    inTub: "Stir it into a jug of tub water, then pour that in. If its label says not to pre-mix, follow the label.",
    safety: "Never mix it with acid, tablets or dichlor. Even their dust can start a fire.",
  },
  dichlor: {
    caustic: true,
    before: DRY_SCOOP,
    inPool: SCATTER,
    inTub: SPRINKLE,
    safety: "Never mix it with acid or any other chlorine.",
  },
  trichlor_tab: {
    caustic: true,
    inPool: "Put them in a floater or feeder, never in the skimmer or on the floor.",
    inTub: "Chlorine tablets are too strong for a hot tub.",
    after: "Take a floater out while people swim.",
    safety: "Never use a feeder that has held another chemical. It can explode.",
  },
  bromine_tab: {
    caustic: true,
    inPool: "Put them in a bromine feeder or floater.",
    inTub: "Put them in the floater. Open its vents for more, close them for less.",
    after: "Take a floater out while people are in the water.",
    safety: "Never use a floater that has held chlorine. It can catch fire.",
  },
  muriatic_acid: {
    caustic: true,
    before: OWN_CUP,
    inPool: "Pour slowly in the deep end.",
    inTub: "Pour slowly into the middle.",
    safety: NEVER_WITH_CHLORINE,
  },
  dry_acid: {
    caustic: true,
    before: OWN_CUP,
    inPool: "Stir it into a bucket of pool water, then pour that in the deep end.",
    inTub: SPRINKLE,
    safety: NEVER_WITH_CHLORINE,
  },
  baking_soda: { caustic: false, inPool: SCATTER, inTub: SPRINKLE, safety: ONE_AT_A_TIME },
  soda_ash: {
    caustic: true,
    inPool: "Stir it into a bucket of pool water, then pour that around the edge.",
    inTub: SPRINKLE,
    safety: ONE_AT_A_TIME,
  },
  borax: { caustic: true, inPool: SCATTER, inTub: SPRINKLE, safety: "Keep it away from children and pets." },
  calcium_chloride: {
    caustic: true,
    inPool: "Scatter it over the deep end, and brush any that settles.",
    inTub: "Stir it slowly into a full bucket of cold water, then pour that in.",
    safety: "It gets hot enough to burn. Never pour water onto it.",
  },
  cya: {
    caustic: true,
    inPool: "Tie it in a sock and hang it where the water flows in, clear of the wall.",
    inTub: "Tie it in a sock and hang it by a jet.",
    after: "It takes up to 3 days to dissolve. Squeeze the sock now and then.",
    safety: "It is a mild acid. Keep the sock away from children.",
  },
  salt: {
    caustic: false,
    before: { topic: "info", text: "Turn the salt cell off first." },
    inPool: "Pour it into the shallow end and brush until it is gone.",
    inTub: SPRINKLE,
    after: "Turn the cell back on after 24 hours.",
    safety: "Keep the cell off while the salt dissolves, and keep salt out of the skimmer.",
  },
  sodium_bromide: {
    caustic: false,
    inPool: SCATTER,
    inTub: SPRINKLE,
    safety: "Never mix it with chlorine or shock outside the water.",
  },
  mps: {
    caustic: true,
    before: DRY_SCOOP,
    inPool: SCATTER,
    inTub: SPRINKLE,
    safety: "Never mix it with any other product.",
  },
};

/** How to add a product to this water, and its safety line. */
export function handlingOf(type: ProductType, { kind }: PoolProfile): { howTo: HowToLine[]; safety: string } {
  const { caustic, before, inPool, inTub, after, safety } = HANDLING[type];
  const howTo: HowToLine[] = [];
  if (caustic) howTo.push({ topic: "protect", text: "Wear gloves and goggles." });
  if (before) howTo.push(before);
  howTo.push({ topic: "pump", text: kind === "hottub" ? "Jets on, cover open." : "Keep the pump running." });
  howTo.push({ topic: "pour", text: kind === "hottub" ? inTub : inPool });
  if (after) howTo.push({ topic: "time", text: after });
  return { howTo, safety };
}

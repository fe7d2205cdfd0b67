import { TYPICAL_DAILY_LOSS } from "../knowledge/outlook";
import type { Survey } from "../knowledge/survey";
import { portionOf } from "../planner/dosing";
import { SMALL_TABLET_GRAMS, stockOf, typicalStock } from "../planner/shelf";
import { PRODUCTS } from "../products";
import { CYA_LIMIT } from "../ranges";
import type { Note } from "../reasons";
import { DAY_MS } from "../units";
import { riseFrom } from "../water/water";
import type { Care } from "./care";
import { daysOfTabletsLeft, fillFeeder } from "./feeder";
import { careForLiquid } from "./liquid";
import { canSanitize, quickDose } from "./quickDose";

const LEAST_DAILY_LOSS = 0.3;

/** When feeding at this rate takes the stabilizer out of its range, and then past its limit. */
function stabilizerCreep({ timeline, ranges }: Survey, cya: number, lossPerDay: number): Note {
  const perDay = lossPerDay * (PRODUCTS.trichlor_tab.effects.cya ?? 0);
  const passes = [ranges.cya.max, CYA_LIMIT]
    .filter((level) => level >= cya)
    .map((level) => ({ level, at: timeline.now + ((level - cya) / perDay) * DAY_MS }));
  return { kind: "cya_creep", perWeek: perDay * 7, passes };
}

export function careForTablets(survey: Survey): Care {
  const { situation, pool, known, outlook, sanitizer, ceiling } = survey;
  const withoutTablets = (note: Note): Care => {
    const care = careForLiquid(survey);
    return { ...care, notes: [note, ...care.notes] };
  };
  if (pool.kind === "hottub") return withoutTablets({ kind: "no_tablets_in_tub" });

  const doses = quickDose(survey, { topsUp: true });
  if (!known.cya || !canSanitize(survey) || !sanitizer?.fresh || sanitizer.value > ceiling) {
    return { doses, upkeep: [], notes: [] };
  }

  const lossPerDay = Math.max(LEAST_DAILY_LOSS, Math.round((outlook?.lossPerDay ?? TYPICAL_DAILY_LOSS) * 10) / 10);
  const demand = { reading: "fc", lossPerDay, learned: outlook?.learned ?? false } as const;
  const creep = stabilizerCreep(survey, known.cya.value, lossPerDay);
  const daysLeft = daysOfTabletsLeft(survey, demand);
  if (daysLeft > 1) return { doses, upkeep: [], notes: [{ kind: "feeding", daysLeft }, creep] };

  const smallTablets = { ...typicalStock("trichlor_tab", situation.units), tabletGrams: SMALL_TABLET_GRAMS };
  const feed =
    fillFeeder(survey, stockOf(situation, "trichlor_tab"), demand) ?? fillFeeder(survey, smallTablets, demand);
  if (!feed) return withoutTablets({ kind: "tablets_too_strong" });
  if (known.cya.value + riseFrom(portionOf(feed), "cya", pool.volumeL) > CYA_LIMIT) {
    return withoutTablets({ kind: "stop_tablets", cya: known.cya.value });
  }
  return { doses, upkeep: [feed], notes: [creep] };
}

import type { Survey } from "../knowledge/survey";
import { sanitizerReading, type Sanitizer } from "../pool";
import type { Move, Note } from "../reasons";
import { careForBromine } from "../sanitizers/bromine";
import type { Care } from "../sanitizers/care";
import { careForLiquid } from "../sanitizers/liquid";
import { careInRescue } from "../sanitizers/rescue";
import { careForSalt } from "../sanitizers/salt";
import { careForTablets } from "../sanitizers/tablets";
import { balanceWater, isAcidCrash } from "./balance";
import { raiseCalcium, recoverFromAcid } from "./balancers";
import { tasksNeeded, testsNeeded } from "./checks";
import { portionsPoured } from "./dosing";
import { planDrain } from "./drains";

export interface Draft {
  moves: Move[];
  notes: Note[];
  finalPh?: number;
}

const CARE: Record<Sanitizer, (survey: Survey) => Care> = {
  liquid: careForLiquid,
  tablet: careForTablets,
  salt: careForSalt,
  bromine: careForBromine,
};

/** Decides a plan's moves and their order: pH, alkalinity, sanitizer, the slow products, chores, and tests last. */
export function draftPlan(survey: Survey): Draft {
  const { situation, pool } = survey;
  // Chlorine poured into water this acid gives off gas, so nothing else goes in before the retest.
  if (isAcidCrash(survey)) {
    const retest: Move = { kind: "test", cause: "ph_off_scale", readings: ["ph", "ta", sanitizerReading(pool)] };
    return { moves: survey.water?.treated ? [retest] : [...recoverFromAcid(survey), retest], notes: [] };
  }

  const care = (situation.rescueRunning ? careInRescue : CARE[pool.sanitizer])(survey);
  const upkeep = care.upkeep.filter((move) => move.kind !== "dose" || !situation.declined?.includes(move.stock.type));
  const drain = planDrain(survey);
  // What would go down the drain, or can wait for clear water, is left for a later plan.
  const keepsWater = drain.length === 0;
  const sanitizing = care.doses.filter(({ stock }) => keepsWater || stock.type !== "salt");
  const calcium = keepsWater && !situation.rescueRunning ? raiseCalcium(survey, portionsPoured(sanitizing)) : [];
  const balance = balanceWater(survey, portionsPoured([...sanitizing, ...calcium]), {
    stabilizer: keepsWater,
    tablets: upkeep.some((move) => move.kind === "dose" && move.stock.type === "trichlor_tab"),
  });

  const emptied = drain.some((move) => move.kind === "drain" && move.share === 1);
  if (emptied) return { moves: drain, notes: [], finalPh: survey.known.ph?.value };

  const moves = [
    ...balance.opening,
    ...sanitizing,
    ...balance.stabilizer,
    ...calcium,
    ...upkeep,
    ...tasksNeeded(survey),
    ...(keepsWater ? [...balance.closing, ...testsNeeded(survey)] : drain),
  ];
  // A test starts a new plan, so it comes after all that can be done without it.
  moves.sort((a, b) => Number(a.kind === "test") - Number(b.kind === "test"));
  return { moves, notes: [...balance.notes, ...care.notes], finalPh: balance.finalPh };
}

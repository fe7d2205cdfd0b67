import type { Move } from "../reasons";
import type { Retest } from "../results";
import type { Situation } from "../situation";

const DAY_MIN = 24 * 60;
export const RETEST_AFTER_MIN = { routine: 4 * 60, algae: 12 * 60 };

function slowRetest(move: Move): Retest[] {
  if (move.kind !== "dose") return [];
  const product = move.stock.type;
  if (move.working.kind === "feed") {
    return [{ product, afterMin: move.working.days * DAY_MIN, text: "Test the water and check the tablets" }];
  }
  if (product === "cya") return [{ product, afterMin: 7 * DAY_MIN, text: "Test stabilizer (CYA) and pH" }];
  return product === "salt" ? [{ product, afterMin: DAY_MIN, text: "Test salt and turn the cell back on" }] : [];
}

/** The retest after the last step, and a later one for each product that takes days to show. */
export function describeRetests({ rescueRunning }: Situation, moves: Move[]): Retest[] {
  if (moves.length === 0 && !rescueRunning) return [];
  const afterMin = RETEST_AFTER_MIN[rescueRunning ? "algae" : "routine"];
  return [{ product: null, afterMin, text: "Retest the water" }, ...moves.flatMap(slowRetest)];
}

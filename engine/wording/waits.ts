import type { Wait } from "../planner/waits";
import { isAcid, type ProductType } from "../products";
import type { RunningWait } from "../results";
import { productName } from "./amounts";
import { formatWait } from "./numbers";

/** "acid", "chlorine", "baking soda". */
export const everydayName = (type: ProductType) =>
  isAcid(type) ? "acid" : type === "liquid_chlorine" ? "chlorine" : productName(type);

export function waitReason({ after, reason, totalMin }: Wait): string {
  const gap = formatWait(totalMin);
  if (reason === "clouding") {
    return `Calcium turns the water milky when it meets fresh baking soda or soda ash, so they go in ${gap} apart.`;
  }
  if (reason === "calcium_and_stabilizer") {
    return "Calcium and stabilizer never go in within the same hour. Each needs the water to itself to dissolve.";
  }
  if (isAcid(after)) {
    return `Acid takes ${gap} to spread. Until then, a pocket of it can burn a swimmer, or make toxic gas with chlorine.`;
  }
  return `The ${everydayName(after)} takes ${gap} to spread. Until then it is too strong for swimmers or another product.`;
}

export const describeRunningWait = (wait: Wait): RunningWait => ({
  after: wait.after,
  until: new Date(wait.until).toISOString(),
  totalMin: wait.totalMin,
  title: `Let the ${everydayName(wait.after)} mix in`,
  reason: waitReason(wait),
});

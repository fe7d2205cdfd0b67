import { everydayName, type Step } from "@/engine";

/** "½ jug of chlorine", "2 tablets", or else the step's title. */
export function stepInWords({ action, title, amountText, dose }: Step): string {
  if (!dose) return title;
  return action === "feed" ? amountText : `${amountText} of ${everydayName(dose.product)}`;
}

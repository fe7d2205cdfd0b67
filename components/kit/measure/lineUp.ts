import type { Measure } from "@/engine";

/** More than this can't be counted at a glance. */
const MOST_DRAWN = 4;

export interface DrawnVessel {
  /** How full it is, from 0 to 1. */
  share: number;
  /** How many vessels this picture stands for. */
  times: number;
}

/** The vessels to draw for an amount: 2½ is two full and a half, and 23 is one full, "× 23". */
export function lineUp({ vessel, count }: Measure): DrawnVessel[] {
  if (vessel === "scale") return [{ share: 1, times: 1 }];
  const hundredths = Math.round(count * 100);
  const whole = Math.floor(hundredths / 100);
  const share = (hundredths % 100) / 100;
  const part = share > 0 || whole === 0 ? [{ share, times: 1 }] : [];
  if (whole + part.length > MOST_DRAWN) return [{ share: 1, times: whole }, ...part];
  return [...Array.from({ length: whole }, () => ({ share: 1, times: 1 })), ...part];
}

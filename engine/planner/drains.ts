import { suspicionAboutSalt } from "../knowledge/doubts";
import type { Survey } from "../knowledge/survey";
import type { PoolProfile } from "../pool";
import { CYA_LIMIT, readingsFor } from "../ranges";
import type { Draining, Move } from "../reasons";

/** Taken for tap water that nobody has tested. */
const TAP_WATER_CALCIUM = 100;
/** Kits read stabilizer up to about 100, and anything far past that is a guess. */
const CYA_OFF_SCALE = 150;

/** An empty shell can lift and a liner can shift, so a pool is changed in stages. A tub is simply emptied. */
export const mostDrainedAtOnce = ({ kind, surface }: PoolProfile) =>
  kind === "hottub" ? 1 : surface === "plaster" ? 0.5 : 0.33;

/** Equal rounds, each within the surface's limit, that take a reading down to its target. */
export function drainRounds(pool: PoolProfile, order: Pick<Draining, "reading" | "from" | "target" | "tapWater">) {
  const totalShare = (order.from - order.target) / (order.from - order.tapWater);
  const most = mostDrainedAtOnce(pool);
  const of = totalShare <= most ? 1 : Math.ceil(Math.log(1 - totalShare) / Math.log(1 - most));
  const evenShare = Math.max(1, Math.round(100 * (1 - (1 - totalShare) ** (1 / of)))) / 100;
  const share = pool.kind === "hottub" && totalShare > 0.5 ? 1 : evenShare;
  return Array.from({ length: of }, (_, index): Draining => {
    return { kind: "drain", ...order, totalShare, share, round: { number: index + 1, of } };
  });
}

/** A water change for whichever of stabilizer, calcium and salt needs the largest one. */
export function planDrain({ situation, pool, timeline, known, ranges }: Survey): Move[] {
  const limits = { cya: CYA_LIMIT, ch: ranges.ch.max, salt: ranges.salt.max };
  const [rounds] = (["cya", "ch", "salt"] as const)
    .flatMap((reading) => {
      const level = known[reading];
      // High stabilizer stops all chlorine, so it counts however old it is, and in a rescue too.
      const counts = reading === "cya" || (level?.fresh && !situation.rescueRunning);
      if (!counts || !readingsFor(pool).includes(reading) || !level || level.value <= limits[reading]) return [];
      if (reading === "salt" && suspicionAboutSalt(timeline)) return [];
      const tapWater = reading === "ch" ? TAP_WATER_CALCIUM : 0;
      return [drainRounds(pool, { reading, from: level.value, target: ranges[reading].target, tapWater })];
    })
    .sort(([a], [b]) => (b?.totalShare ?? 0) - (a?.totalShare ?? 0));
  const first = rounds?.[0];
  if (!first) return [];

  // Where the start or the tap water is a guess, one round is done and measured before the next.
  const offScale = first.reading === "cya" && first.from > CYA_OFF_SCALE && first.share < 1;
  const listed = rounds.slice(0, offScale || first.reading === "ch" ? 1 : 3);
  const readings = readingsFor(pool).filter((reading) => !["cc", "borate", "tempC"].includes(reading));
  return [...listed, { kind: "test", cause: offScale ? "cya_off_scale" : "after_drain", readings }];
}

import type { Survey } from "../knowledge/survey";
import { DISSOLVING_DAYS } from "../knowledge/timeline";
import { amountForRise } from "../planner/dosing";
import { tabletKilograms, type Stock } from "../planner/shelf";
import type { Dosing, Working } from "../reasons";
import { DAY_MS } from "../units";
import { riseFrom } from "../water/water";

type Demand = Omit<Extract<Working, { kind: "feed" }>, "kind" | "days">;

const tabletFor = ({ reading }: Demand) => (reading === "br" ? "bromine_tab" : "trichlor_tab");
/** With its vents nearly shut, a floater stretches tablets to about twice their usual life. */
const longestDays = (demand: Demand) => 2 * DISSOLVING_DAYS[tabletFor(demand)];

/** Days that the tablets already in the feeder will go on meeting the demand. */
export function daysOfTabletsLeft({ timeline }: Survey, demand: Demand): number {
  const runsOutAt = timeline.additions
    .filter(({ type }) => type === tabletFor(demand))
    .reduce((until, addition) => {
      const days = riseFrom(addition, demand.reading, timeline.volumeL) / demand.lossPerDay;
      return Math.min(Math.max(until, addition.at) + days * DAY_MS, addition.at + longestDays(demand) * DAY_MS);
    }, 0);
  return Math.max(0, (runsOutAt - timeline.now) / DAY_MS);
}

/** The whole tablets that the water uses within their life; null when even one is too much for it. */
export function fillFeeder({ pool }: Survey, stock: Stock, demand: Demand): Dosing | null {
  const tablet = tabletKilograms(stock);
  const daysEach = riseFrom({ ...stock, amount: tablet }, demand.reading, pool.volumeL) / demand.lossPerDay;
  if (daysEach > longestDays(demand)) return null;

  const count = Math.max(1, Math.floor((DISSOLVING_DAYS[tabletFor(demand)] + 0.24) / daysEach));
  const days = Math.round(count * daysEach * 2) / 2;
  return {
    kind: "dose",
    stock,
    exact: amountForRise(stock, demand.reading, demand.lossPerDay * days, pool.volumeL),
    pourable: { unit: "tablet", count, amount: count * tablet },
    part: { number: 1, of: 1 },
    working: { kind: "feed", ...demand, days },
    caveats: [],
  };
}

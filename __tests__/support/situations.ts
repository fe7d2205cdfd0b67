import { DAY_MS, PRODUCTS, PRODUCT_TYPES, isLiquid } from "@/engine";

export const NOW = "2027-06-01T16:00:00.000Z";
export const daysAgo = (days) => new Date(Date.parse(NOW) - days * DAY_MS).toISOString();
export const minutesAgo = (minutes) => daysAgo(minutes / 1440);

export const POOL = { kind: "pool", volumeL: 56780, sanitizer: "liquid", surface: "plaster" };
export const TUB = { kind: "hottub", volumeL: 1500, sanitizer: "bromine", surface: "other" };
export const BALANCED = { fc: 5, ph: 7.5, ta: 80, ch: 300, cya: 40 };

export const product = (type, details = {}) => ({
  type,
  strengthPct: PRODUCTS[type].typicalPct,
  containerSize: isLiquid(type) ? 1 : 40,
  containerUnit: isLiquid(type) ? "gal" : "lb",
  ...details,
});
export const FULL_SHELF = PRODUCT_TYPES.map((type) => product(type));

export const tested = (readings, takenAt = NOW) => ({ takenAt, ...readings });
export const added = (type, amount, at = NOW) => ({ type, strengthPct: PRODUCTS[type].typicalPct, amount, at });

/** A 56,780 L plaster pool with 10% chlorine in gallon jugs, tested just now. */
export const situation = (readings, { pool = {}, tests = [], ...rest } = {}) => ({
  now: NOW,
  units: "us",
  pool: { ...POOL, ...pool },
  products: [product("liquid_chlorine")],
  tests: readings ? [...tests, tested(readings)] : tests,
  additions: [],
  drains: [],
  rescueRunning: false,
  ...rest,
});

/** A plan in short: each step's product or, without one, its action. */
export const outline = (plan) => plan.steps.map((step) => step.dose?.product ?? step.action);
export const stepFor = (plan, type) => plan.steps.find((step) => step.dose?.product === type);
export const totalOf = (plan, type, field = "exact") =>
  plan.steps.reduce((sum, step) => sum + (step.dose?.product === type ? step.dose[field] : 0), 0);
export const adviceOf = (plan) => plan.summary.advice.map(({ title, text }) => `${title}. ${text}`).join("\n");
export const additionsOf = (plan, at = NOW) =>
  plan.steps.flatMap(({ dose }) =>
    dose ? [{ type: dose.product, strengthPct: dose.strengthPct, amount: dose.amount, at }] : [],
  );

import * as fc from "fast-check";
import { answerPlanRequest } from "@/dev/planRequest";
import { pour, referenceWater } from "./referenceWater";
import { FULL_SHELF, NOW } from "./situations";

const between = (min, max, step = 1) =>
  fc
    .integer({ min: Math.round(min / step), max: Math.round(max / step) })
    .map((count) => Number((count * step).toFixed(2)));

const poolOf = (kind, volumeL, sanitizers, surfaces) =>
  fc.record({
    kind: fc.constant(kind),
    volumeL,
    sanitizer: fc.constantFrom(...sanitizers),
    surface: fc.constantFrom(...surfaces),
  });

const realisticCase = fc.record({
  units: fc.constantFrom("us", "metric"),
  products: fc.subarray(FULL_SHELF),
  pool: fc.oneof(
    {
      weight: 3,
      arbitrary: poolOf(
        "pool",
        between(15_000, 150_000),
        ["liquid", "tablet", "salt"],
        ["plaster", "vinyl", "fiberglass"],
      ),
    },
    { weight: 1, arbitrary: poolOf("hottub", between(1000, 2500), ["liquid", "bromine"], ["other"]) },
  ),
  readings: fc.record({
    fc: between(0, 6, 0.5),
    ph: between(6.8, 8.4, 0.1),
    ta: between(40, 220, 10),
    ch: between(100, 500, 10),
    cya: between(0, 100, 5),
    salt: between(500, 4000, 100),
    borate: fc.constantFrom(0, 50),
    tempC: between(15, 38),
  }),
});

/** Realistic waters. Those that cannot exist, with less alkalinity than their buffers hold, are left out. */
export const seededWaters = (count, seed) =>
  fc
    .sample(realisticCase, { numRuns: count, seed, unbiased: true })
    .map(({ readings, ...request }) => {
      return {
        request,
        water: referenceWater(request.pool.sanitizer === "bromine" ? { ...readings, cya: 0 } : readings),
      };
    })
    .filter(({ water }) => water.carbon * 50_044 > 5);

/** Tests the water, asks for a plan, and pours its rounded amounts. Returns the water after each step. */
export function followPlan(request, water) {
  const { fc: level, ...others } = water;
  const test = { takenAt: NOW, ...others, [request.pool.sanitizer === "bromine" ? "br" : "fc"]: level };
  const plan = answerPlanRequest(JSON.stringify({ ...request, now: NOW, tests: [test] }));
  const trail = [referenceWater(request.pool.sanitizer === "bromine" ? { ...water, fc: 0 } : water)];
  for (const step of plan.steps) if (step.action === "add") trail.push(pour(trail.at(-1), step, request.pool.volumeL));
  return { plan, trail, water: trail.at(-1) };
}

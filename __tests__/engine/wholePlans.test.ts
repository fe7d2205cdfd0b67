import assert from "node:assert/strict";
import { test } from "node:test";
import { rangesFor } from "@/engine";
import { followPlan, seededWaters } from "../support/seededWaters";

const runs = seededWaters(600, 2027).map(({ request, water }) => {
  const first = followPlan(request, water);
  const second = followPlan(request, first.water);
  return { pool: request.pool, plans: [first, second, followPlan(request, second.water)] };
});

const phInRange = ({ ph }) => ph >= 7.195 && ph <= 7.805;

function assertAtLeast98Percent(holds) {
  const share = runs.filter(holds).length / runs.length;
  assert.ok(share >= 0.98, `only ${(share * 100).toFixed(1)}%`);
}

test("one plan, poured as rounded, leaves pH in range", () => {
  assertAtLeast98Percent(({ plans }) => phInRange(plans[0].water));
});

test("three plans also bring chlorine, alkalinity, calcium and stabilizer up to their minimums", () => {
  assertAtLeast98Percent(({ pool, plans: [, , { water }] }) => {
    const ranges = rangesFor(pool, water.cya);
    const readings = pool.sanitizer === "bromine" ? ["ch"] : ["fc", "ch", "cya"];
    return phInRange(water) && water.ta >= 50 && readings.every((key) => water[key] >= ranges[key].min - 1e-6);
  });
});

test("no step takes pH outside 7.0–8.0, or further out", () => {
  for (const { trail } of runs.flatMap(({ plans }) => plans)) {
    trail.slice(1).forEach(({ ph }, index) => {
      const before = trail[index].ph;
      const stays = ph >= Math.min(7, before) - 0.005 && ph <= Math.max(8, before) + 0.005;
      assert.ok(stays, `pH went from ${before} to ${ph} in ${JSON.stringify(trail[0])}`);
    });
  }
});

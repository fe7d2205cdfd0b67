import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { placeFlags } from "@/components/chart/flags";
import { PLOT_BOTTOM, PLOT_TOP, nearestDot, plotTrend } from "@/components/chart/plot";
import { flagTexts } from "@/components/chart/words";
import { DAY_MS, READINGS, READING_KEYS, judgeReading } from "@/engine";
import { assertNear } from "../support/near";
import { aPool } from "../support/wireRecords";

const dayOfJune = (day) => new Date(Date.UTC(2027, 5, 1) + day * DAY_MS).toISOString();

const trendOf = (reading, samples, units = "us") => ({
  reading,
  units,
  from: dayOfJune(0),
  to: dayOfJune(30),
  points: samples.map(([day, value]) => ({ at: dayOfJune(day), value, ...judgeReading(aPool(), reading, value, 40) })),
});

test("tests are spaced by the time between them, and zero sits on the baseline", () => {
  const { dots } = plotTrend(
    trendOf("fc", [
      [1, 5],
      [2, 4],
      [22, 0],
    ]),
    326,
  );
  assertNear(dots[2].x - dots[1].x, 20 * (dots[1].x - dots[0].x), 0.001);
  assert.equal(dots[2].y, PLOT_BOTTOM);
  assert.equal(nearestDot(dots, dots[2].x - 40, PLOT_TOP), dots[2]);
});

test("any readings are drawn inside the plot, and the furthest out of range gets its word", () => {
  const samples = fc.array(fc.tuple(fc.nat(30), fc.nat(100)), { minLength: 1, maxLength: 73, size: "max" });
  const property = fc.property(
    fc.constantFrom(...READING_KEYS),
    samples,
    fc.constantFrom(254, 454),
    (reading, drawn, width) => {
      const { min, max } = READINGS[reading];
      const inOrder = [...drawn].sort(([a], [b]) => a - b);
      const trend = trendOf(
        reading,
        inOrder.map(([day, percent]) => [day, min + ((max - min) * percent) / 100]),
      );
      const plot = plotTrend(trend, width);
      assert.doesNotMatch(Object.values(plot.paths).join(), /NaN/);
      assert.ok(plot.dots.every(({ x, y }) => x > plot.left && x < width && y > PLOT_TOP - 1 && y < PLOT_BOTTOM + 1));

      const flags = placeFlags(plot, (point) => flagTexts(trend, point));
      const furthest = (points) =>
        Math.max(0, ...points.map(({ value, range }) => Math.max(range.min - value, value - range.max)));
      assert.equal(furthest(flags.map(({ point }) => point)), furthest(trend.points));
      assert.ok(flags.every((flag) => flag.left >= plot.left && flag.left + flag.width <= width));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 200 });
});

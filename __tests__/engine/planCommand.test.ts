import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { answerPlanRequest } from "@/dev/planRequest";
import { added, situation } from "../support/situations";

test("npm run plan answers each line, and a bad line does not stop the rest", () => {
  const requests = [
    situation({ ph: 12 }),
    situation({ fc: 1 }, { pool: { volumeL: 50 } }),
    null,
    situation({ fc: 1, cya: 40 }),
  ];
  const input = `\uFEFF${requests.map((request) => JSON.stringify(request)).join("\r\n\r\n")}\n{oops`;
  const output = execFileSync("npm", ["run", "--silent", "plan"], { input, encoding: "utf8" });
  const [badPh, badVolume, nothing, plan, notJson] = output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

  assert.deepEqual([badPh, badVolume], [{ error: "pH must be 6.0–9.0" }, { error: "Volume must be 100–500,000 L" }]);
  assert.match(nothing.error, /must be a JSON object/);
  assert.match(notJson.error, /not JSON/);
  assert.deepEqual(
    [plan.status, plan.canSwim, plan.steps[0].amountText, plan.steps[0].waitMin],
    ["act_now", false, "½ jug", 30],
  );
});

test("a request written by hand gives the same plan as a clean one, or a message that names the cause", () => {
  const answerTo = (...parts) => answerPlanRequest(JSON.stringify(situation(...parts)));
  const byHand = { units: " US ", now: "2027-06-01 18:00+0200", pool: { volumeL: "56 780", sanitizer: "Liquid" } };
  assert.deepEqual(answerTo({ fc: " 1 ", ph: "7,9", cya: 40 }, byHand), answerTo({ fc: 1, ph: 7.9, cya: 40 }));
  assert.equal(answerTo({ salt: "3,200" }).predicted.salt, 3200);
  assert.match(answerTo({}, { additions: [added("salt", "1,500")] }).error, /decimals or thousands/);
});

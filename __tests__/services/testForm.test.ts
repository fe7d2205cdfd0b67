import assert from "node:assert/strict";
import { test } from "node:test";
import { doubtsAboutTest, loadTestEntry } from "@/services/waterTests/changes";
import { fieldFacts } from "@/services/waterTests/readingFields";
import { testDraftOf, fieldsFor, testFormSchema, typedTestOf } from "@/services/waterTests/testForm";
import { tendedPool } from "../support/plans";

const NOW = new Date("2027-06-01T16:00:00Z");

/** The readings that the form would save, or its complaint. */
function submit(typed, units = "metric") {
  try {
    const checked = testFormSchema(units, () => NOW).validateSync({ ...typedTestOf(null, units, false), ...typed });
    return testDraftOf(checked, units).readings;
  } catch (error) {
    return error.message;
  }
}

test("only what was typed is saved, as people really type it, and zero counts", () => {
  assert.deepEqual(submit({ fc: "0", ph: "7,8", salt: "3,200" }), { fc: 0, ph: 7.8, salt: 3200 });
  assert.deepEqual(submit({ ph: " 7.5 ", salt: "3 200", ta: "  " }), { ph: 7.5, salt: 3200 });
});

test("a refusal gives the allowed range", () => {
  assert.equal(submit({ ph: "12" }), "pH must be 6.0–9.0");
  assert.equal(submit({ fc: "-1" }), "FC must be 0–50");
  assert.equal(submit({ cya: "301" }), "CYA must be 0–300");
  assert.equal(submit({ tempC: "28" }, "us"), "Temperature must be 32–122 °F");
  assert.equal(submit({ tempC: "200" }), "Temperature must be 0–50 °C");
  assert.match(submit({ fc: "1", takenAt: new Date("2027-06-02") }), /future/);
});

test("temperature is typed in the owner's units and stored in Celsius", () => {
  assert.deepEqual(submit({ tempC: "86" }, "us"), { tempC: 30 });
  assert.equal(typedTestOf({ takenAt: NOW, ...submit({ tempC: "82" }, "us") }, "us", false).tempC, "82");
});

test("total chlorine is stored as combined", () => {
  assert.deepEqual(submit({ asTotal: true, fc: "3.2", cc: "3.7" }), { fc: 3.2, cc: 0.5 });
  assert.deepEqual(submit({ asTotal: true, fc: "24", cc: "24" }), { fc: 24, cc: 0 });
  assert.match(submit({ asTotal: true, fc: "3", cc: "2" }), /can’t be under free/);
  assert.match(submit({ asTotal: true, cc: "2" }), /Enter free chlorine too/);
  assert.match(submit({ asTotal: true, fc: "1", cc: "40" }), /within 20/);
});

test("an old test keeps the fields of its sanitizer when it is edited", () => {
  assert.ok(!fieldsFor({ sanitizer: "liquid" }, null).includes("salt"));
  assert.ok(fieldsFor({ sanitizer: "liquid" }, { salt: 3200 }).includes("salt"));
});

test("a gray number can't be kept once a dose has moved it", async () => {
  const owner = await tendedPool({ fc: 1, cya: 40 });
  await owner.done();
  const entry = await loadTestEntry(owner.logbook, owner.pool);
  assert.deepEqual(fieldFacts("fc", entry, {}).earlier, { shown: "1.0", age: "1 min ago", kept: null });
  assert.equal(fieldFacts("cya", entry, {}).earlier.kept, "40");
});

test("a surprise is judged against earlier tests, and not against the test's own old value", async () => {
  const { logbook, pool, firstTest } = await tendedPool({ salt: 3200 }, { sanitizer: "salt" });
  const asked = async (draft) => (await doubtsAboutTest(logbook, pool, { readings: { salt: 0 }, ...draft })).length;
  assert.equal(await asked({}), 1);
  assert.equal(await asked({ id: firstTest.id, takenAt: firstTest.takenAt }), 0);
  assert.equal(await asked({ takenAt: "2027-05-01T00:00:00.000Z" }), 0);
});

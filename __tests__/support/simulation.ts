import assert from "node:assert/strict";
import * as fc from "fast-check";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/engine";
import { loseReply } from "./flakyLink";
import { serverRecords, startPhone } from "./phone";
import { startTestServer } from "./server";
import { steppedClock } from "./steppedClock";

const RUNS = Number(process.env.SYNC_RUNS ?? 5);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const ROUNDS_TO_REST = 6;

const skews = fc.constantFrom(0, 20_000, -20_000, 10 * MINUTE_MS, -10 * MINUTE_MS, 365 * DAY_MS, -365 * DAY_MS);

const FAULTS = {
  lostRequest: () => null,
  lostReply: loseReply,
  error: () => new Response("Oops", { status: 500 }),
  errorAfterSaving: (forward) => forward().then(FAULTS.error),
  restart: (forward, phone) => forward().finally(phone.restart),
};

/** A phone may act and may then sync. `meanwhile` is done, and `fault` strikes, during one of the sync's requests. */
const stepsOf = (acts) =>
  fc.record({
    phone: fc.nat(2),
    after: fc.constantFrom(0, 0, 1000, 2 * MINUTE_MS, 6 * MINUTE_MS, HOUR_MS),
    newSkew: fc.oneof({ arbitrary: fc.constant(null), weight: 12 }, skews),
    act: fc.option(acts, { freq: 4 }),
    pick: fc.nat(2),
    syncs: fc.constantFrom(false, true, true),
    during: fc.constantFrom("/sync/push", "/sync/push", "/sync/pull", "/account"),
    meanwhile: fc.option(acts, { freq: 2 }),
    fault: fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }),
  });

async function play(step, phone, owner) {
  const act = (what) =>
    what && phone.logbook.write((tx) => owner.act(tx, what, (list) => list[step.pick % list.length]));
  await act(step.act);
  if (!step.syncs) return;
  phone.link.once(step.during, async (forward) => {
    await act(step.meanwhile);
    return step.fault ? FAULTS[step.fault](forward, phone) : forward();
  });
  await phone.sync().catch((error) => assert.ok(step.fault, error));
  phone.link.mend();
}

async function syncUntilAtRest(phones) {
  for (let round = 0; round < ROUNDS_TO_REST; round++) {
    let unsent = 0;
    for (const phone of phones) {
      unsent += await phone.unsent();
      await phone.sync();
      unsent += await phone.unsent();
    }
    if (unsent === 0) return;
  }
  assert.fail("The phones keep answering each other's changes");
}

/**
 * Plays seeded scripts on three phones with wrong clocks and a bad network, against the real server, and checks that
 * they all end with the server's records. `createOwner` gives a run's `act(tx, what, choose)` and `check(records)`.
 */
export async function simulate(weightOfAct, createOwner) {
  const clock = steppedClock();
  const server = await startTestServer("postgres", { clock });

  async function run(startingSkews, script) {
    const skewOf = [...startingSkews];
    let ids = 0;
    const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, "0")}`;
    const clockOf = (index) => ({ now: () => new Date(clock.now().getTime() + skewOf[index]) });
    const phones = await Promise.all(skewOf.map((_, index) => startPhone(server, { newId, clock: clockOf(index) })));
    try {
      const [account, owner] = [await server.signIn(), createOwner()];
      for (const phone of phones) await phone.accounts.signIn(account);
      for (const step of script) {
        clock.advance(step.after);
        skewOf[step.phone] = step.newSkew ?? skewOf[step.phone];
        await play(step, phones[step.phone], owner);
      }
      await syncUntilAtRest(phones);

      const records = await serverRecords(account);
      for (const phone of phones) assert.deepEqual(await phone.records(), records);
      owner.check(records);
    } finally {
      phones.forEach((phone) => phone.close());
    }
  }

  const acts = fc.oneof(
    ...Object.entries(weightOfAct).map(([act, weight]) => ({ arbitrary: fc.constant(act), weight })),
  );
  const scripts = fc.array(stepsOf(acts), { maxLength: 50, size: "max" });
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), scripts, run);
  await fc.assert(property, { seed: SEED, numRuns: RUNS, unbiased: true }).finally(server.close);
}

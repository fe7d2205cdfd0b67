import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@/engine";
import { ApiError } from "@/services/apiClient";
import { createEvents, createObservable } from "@/services/observable";
import { startAutoSync } from "@/services/sync/autoSync";

function start(t) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const [changes, online] = [createEvents(), createObservable(true)];
  const world = { changes, online, failure: null, reported: [] };
  let syncs = 0;
  async function everything() {
    syncs++;
    if (world.failure) throw world.failure;
  }
  const autoSync = startAutoSync(
    { changes, sync: { everything }, isClosed: () => false },
    { network: { isOnline: online.get, subscribe: online.subscribe }, reportError: (e) => world.reported.push(e) },
  );

  /** Lets time pass, and counts the syncs in it. */
  async function syncsIn(ms) {
    syncs = 0;
    for (let passed = 0; passed < ms; passed += 100) {
      t.mock.timers.tick(100);
      await new Promise(setImmediate);
    }
    return syncs;
  }
  return { world, autoSync, syncsIn };
}

test("it syncs at the start, once after a burst of writes, on waking and every five minutes", async (t) => {
  const { world, autoSync, syncsIn } = start(t);
  assert.equal(await syncsIn(1000), 1);
  for (let write = 0; write < 5; write++) world.changes.emit({ needsSync: true });
  assert.equal(await syncsIn(1000), 1);
  world.changes.emit({ needsSync: false });
  assert.equal(await syncsIn(1000), 0);
  autoSync.wake();
  assert.equal(await syncsIn(1000), 1);
  assert.equal(await syncsIn(5 * MINUTE_MS), 1);

  autoSync.stop();
  world.changes.emit({ needsSync: true });
  assert.equal(await syncsIn(6 * MINUTE_MS), 0);
});

test("it waits while offline, and syncs the moment that the network is back", async (t) => {
  const { world, syncsIn } = start(t);
  world.online.set(false);
  world.changes.emit({ needsSync: true });
  assert.equal(await syncsIn(MINUTE_MS), 0);
  world.online.set(true);
  assert.equal(await syncsIn(100), 1);
});

test("it backs off from a failing server, yet is back within a minute of its recovery", async (t) => {
  const { world, syncsIn } = start(t);
  t.mock.method(Math, "random", () => 0);
  world.failure = new ApiError("server_error", "Down", 500);
  assert.equal(await syncsIn(MINUTE_MS), 5);
  assert.equal(await syncsIn(3 * MINUTE_MS), 4);
  world.failure = null;
  assert.equal(await syncsIn(MINUTE_MS), 1);
  assert.deepEqual(world.reported, []);
});

test("a failure of the phone's own is reported", async (t) => {
  const { world, syncsIn } = start(t);
  world.failure = new Error("database or disk is full");
  await syncsIn(100);
  assert.deepEqual(world.reported, [world.failure]);
});

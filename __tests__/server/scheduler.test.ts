import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { it } from "node:test";
import PgBoss from "pg-boss";
import { createIfMissing } from "@/dev/server/database";
import { createLogger } from "@/server/logger";
import { createSharedScheduler } from "@/server/scheduler";
import { throwawayDatabase } from "../support/postgres";

it("runs a job that is due in one process only", { timeout: 90_000 }, async (t) => {
  const database = throwawayDatabase();
  await createIfMissing(database.url);
  t.after(database.drop);

  // Stands for the turn of the hour.
  const queue = await new PgBoss({ connectionString: database.url, schedule: false }).start();
  await queue.createQueue("chime");
  await queue.send("chime", {});
  await queue.stop();

  const runs = new EventEmitter();
  const job = t.mock.fn(async () => runs.emit("run"));
  const schedulers = [1, 2].map(() => createSharedScheduler(database.url, createLogger("error")));
  for (const scheduler of schedulers) scheduler.hourly("chime", job);
  await Promise.all([once(runs, "run"), ...schedulers.map(({ start }) => start())]);
  await Promise.all(schedulers.map(({ stop }) => stop()));
  assert.equal(job.mock.callCount(), 1);
});

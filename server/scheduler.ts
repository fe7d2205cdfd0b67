import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { Scheduler } from "./dependencies";
import { connectionSettings, inTurn } from "./store/connection";

const EVERY_HOUR = "0 * * * *";
const POLL_SECONDS = 30;
const LONGEST_RUN_MINUTES = 55;
const STOP_GRACE_MS = 10_000;

interface SharedScheduler extends Scheduler {
  /** Starts the jobs that were named so far. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The schedule lives in PostgreSQL, where pg-boss hands each run to one process. */
export function createSharedScheduler(databaseUrl: string, logger: Logger): SharedScheduler {
  const jobs = new Map<string, () => Promise<unknown>>();
  const boss = new PgBoss({ ...connectionSettings(databaseUrl), max: 2 });
  boss.on("error", (err) => logger.warn({ err }, "The scheduler could not reach the database"));

  async function startJobs() {
    await boss.start();
    for (const [name, job] of jobs) {
      await boss.createQueue(name, { name, policy: "stately", expireInMinutes: LONGEST_RUN_MINUTES });
      await boss.schedule(name, EVERY_HOUR);
      await boss.work(name, { pollingIntervalSeconds: POLL_SECONDS }, () =>
        job().then(
          () => logger.info({ job: name }, "A job finished"),
          (err) => logger.error({ err, job: name }, "A job failed"),
        ),
      );
    }
  }

  return {
    hourly: (name, job) => jobs.set(name, job),
    // pg-boss deadlocks when several processes first create its queues at once.
    start: () => inTurn(databaseUrl, "scheduler", startJobs),
    stop: () => boss.stop({ timeout: STOP_GRACE_MS }),
  };
}

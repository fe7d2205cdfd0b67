import { MINUTE_MS } from "@/engine";
import type { Session } from "../account/session";
import { isApiError } from "../apiClient";
import type { DeviceServices } from "../ports";

const AFTER_WRITE_MS = 300;
const IDLE_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 45_000;

/** Doubles with each failure, and is spread so that phones do not all return at once after an outage. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (1 - Math.random() / 4);

interface AutoSync {
  /** Syncs now, whatever wait was running. */
  wake(): void;
  stop(): void;
}

/** Syncs at once, after each write, on reconnecting and every few minutes, and backs off while it fails. */
export function startAutoSync(session: Session, { network, reportError }: DeviceServices): AutoSync {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function syncIn(delayMs: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(attempt, delayMs);
  }

  async function attempt() {
    timer = undefined;
    let nextInMs = IDLE_MS;
    try {
      if (network.isOnline()) await session.sync.everything();
      failures = 0;
    } catch (error) {
      if (!isApiError(error) && !session.isClosed()) reportError(error);
      nextInMs = retryDelay(failures++);
    }
    if (timer === undefined) syncIn(nextInMs);
  }

  const wake = () => syncIn(0);
  const subscriptions = [
    network.subscribe((online) => online && wake()),
    session.changes.subscribe(({ needsSync }) => needsSync && syncIn(AFTER_WRITE_MS)),
  ];
  wake();

  return {
    wake,
    stop() {
      stopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

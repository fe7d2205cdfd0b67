import { addDays } from "date-fns/addDays";
import { localValue, readLocal } from "@/database/localValues";
import type { Tier } from "@/records/tiers";
import type { Logbook } from "../logbook";
import type { Push, PushReminder } from "../ports";
import { NOTIFICATIONS_ON } from "./preferences";
import { wantedNotifications } from "./wantedNotifications";

/** iOS keeps 64 at most. */
const MOST_SCHEDULED = 60;

/** Longer than a forecast, so a warning that is withdrawn and raised again does not notify twice. */
const WARNING_MEMORY_DAYS = 30;

const HAS_ASKED = localValue("reminders.hasAsked", false);
const WARNED_AT = localValue<Record<string, string>>("reminders.warnedAt", {});

interface Reconciliation {
  logbook: Logbook;
  push: Push;
  tier: Tier;
  /** The owner is looking, so the system's permission prompt may show. */
  mayAsk: boolean;
}

/** Asks once, at the first moment when there is something to tell. */
async function isAllowed({ logbook, push, mayAsk }: Reconciliation, hasNews: boolean): Promise<boolean> {
  if (!(await readLocal(logbook.db, NOTIFICATIONS_ON))) return false;
  const permission = await push.permission();
  if (permission !== "askable") return permission === "granted";
  if (!mayAsk || !hasNews || (await readLocal(logbook.db, HAS_ASKED))) return false;
  const answer = await push.requestPermission();
  await logbook.write((tx) => tx.setLocal(HAS_ASKED, true));
  return answer === "granted";
}

function rememberWarnings(logbook: Logbook, known: Record<string, string>, fresh: PushReminder[]) {
  const oldest = addDays(logbook.now(), -WARNING_MEMORY_DAYS).toISOString();
  const kept = Object.entries(known).filter(([, at]) => at > oldest);
  const warnedAt = Object.fromEntries([...kept, ...fresh.map(({ id, at }) => [id, at] as const)]);
  return logbook.write((tx) => tx.setLocal(WARNED_AT, warnedAt));
}

const isAmong = (others: PushReminder[], { id, at, title, body }: PushReminder) =>
  others.some((other) => other.id === id && other.at === at && other.title === title && other.body === body);

/** Makes the phone's scheduled notifications match the records. Running it again changes nothing. */
export async function reconcileNotifications(reconciliation: Reconciliation): Promise<void> {
  const { logbook, push, tier } = reconciliation;
  const warnedAt = await readLocal(logbook.db, WARNED_AT);
  const { reminders, warnings } = await wantedNotifications(logbook, tier, warnedAt);
  const freshWarnings = warnings.filter(({ id }) => !(id in warnedAt));

  // Read before the clock, or one that fired in between would look lost and be sent again.
  const scheduled = await push.scheduled();
  const now = logbook.now().toISOString();
  // Android may deliver late, so one that is overdue and still scheduled stays.
  const pending = [...reminders, ...warnings]
    .filter((wanted) => wanted.at > now || freshWarnings.includes(wanted) || isAmong(scheduled, wanted))
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MOST_SCHEDULED);
  const allowed = (await isAllowed(reconciliation, pending.length > 0)) ? pending : [];

  for (const stale of scheduled) if (!isAmong(allowed, stale)) await push.cancel(stale.id);
  for (const wanted of allowed) if (!isAmong(scheduled, wanted)) await push.schedule(wanted);

  const warned = freshWarnings.filter((warning) => allowed.includes(warning));
  if (warned.length > 0) await rememberWarnings(logbook, warnedAt, warned);
}

import { addMinutes } from "date-fns/addMinutes";
import { openPlanReminders, remindersOfPlan } from "@/database/plans";
import { poolHistory } from "@/database/poolHistory";
import {
  HOUR_MS,
  RETEST_AFTER_MIN,
  sanitizerReading,
  waitBefore,
  type ProductType,
  type ReadingKey,
  type Retest,
} from "@/engine";
import type { Reminder } from "@/records/schemas";
import { amend, derivedId } from "../derivedRecords";
import type { Transaction } from "../logbook";
import type { CurrentPlan } from "./current";
import { isPending, productOf, stepInWords } from "./steps";

type Wanted = Pick<Reminder, "id" | "kind" | "dueAt" | "text">;

/** The reading that each slow product's own retest asks for. */
const SLOW_PRODUCTS: [ProductType, ReadingKey][] = [
  ["cya", "cya"],
  ["salt", "salt"],
  ["trichlor_tab", "fc"],
  ["bromine_tab", "br"],
];
/** A test this much before a slow product's retest counts as that retest. */
const NEAR_ENOUGH_MS = 6 * HOUR_MS;
const NIGHT_MIN = 8 * 60;

const retestId = (planId: string | null, product: ProductType | null) => derivedId(`${planId}`, `retest ${product}`);

const latest = (times: (string | null)[]) =>
  times
    .filter((time) => time !== null)
    .sort()
    .at(-1);

/** When a retest is due; null until the step that it follows is done. A step that is itself a test holds none back. */
function retestDueAt({ plan, test, steps }: CurrentPlan, { product, afterMin }: Retest): string | null {
  const followed = steps.filter((step) => (product ? productOf(step) === product : step.action !== "test"));
  // A rescue is retested whether or not its top-up goes in, as on the night that tests it.
  const regardless = plan.kind === "algae" && !product;
  const from = latest([regardless ? test.takenAt : null, ...followed.map(({ doneAt }) => doneAt)]);
  return from && (regardless || !followed.some(isPending)) ? addMinutes(from, afterMin).toISOString() : null;
}

export type TimedRetest = Retest & { dueAt: string | null };

export function retestsOf(current: CurrentPlan): TimedRetest[] {
  const { summary, kind } = current.plan;
  const retests = summary?.retests ?? [{ product: null, afterMin: RETEST_AFTER_MIN[kind], text: "Retest the water" }];
  return retests.map((retest) => ({ ...retest, dueAt: retestDueAt(current, retest) }));
}

function endOfWait({ situation, test, plan, steps }: CurrentPlan): Wanted[] {
  const next = steps.find(isPending);
  const wait = waitBefore({ ...situation, now: test.takenAt }, productOf(next));
  const text = next
    ? `The wait is over. Next: ${stepInWords(next.detail)}`
    : "The wait is over. Everything has mixed in";
  return wait ? [{ id: derivedId(plan.id, "wait"), kind: "wait", dueAt: wait.until, text }] : [];
}

const dueRetests = (current: CurrentPlan) =>
  retestsOf(current).flatMap(({ product, dueAt, text }): Wanted[] =>
    dueAt ? [{ id: retestId(current.plan.id, product), kind: "retest", dueAt, text }] : [],
  );

/** Twelve hours after the evening's test the sun is up, so the overnight test has a sooner retest of its own. */
async function morningTest({ db }: Transaction, { plan, test }: CurrentPlan): Promise<Wanted[] | null> {
  const [stage] = plan.kind === "algae" ? await poolHistory(db, plan.poolId).rescueEvents(1) : [];
  if (stage?.rescueEvent !== "night_started" || test.takenAt < stage.at) return null;
  const dueAt = addMinutes(test.takenAt, NIGHT_MIN).toISOString();
  return [{ id: retestId(plan.id, null), kind: "retest", dueAt, text: "Test before the sun is on the water" }];
}

async function setOwnReminders(tx: Transaction, { plan }: CurrentPlan, wanted: Wanted[]) {
  const stored = await remindersOfPlan(tx.db, plan.id);
  for (const { id } of stored) if (wanted.every((reminder) => reminder.id !== id)) await tx.remove("reminders", id);
  for (const reminder of wanted) {
    const earlier = stored.find(({ id }) => id === reminder.id);
    const isBygoneWait = reminder.kind === "wait" && new Date(reminder.dueAt) <= tx.now();
    if (earlier?.dueAt === reminder.dueAt) await amend(tx, "reminders", earlier, { text: reminder.text });
    else if (earlier || !isBygoneWait)
      await tx.create("reminders", { ...reminder, poolId: plan.poolId, planId: plan.id });
  }
}

/** What becomes of a reminder that an earlier plan set. A running wait lives on as the current plan's. */
function fateOf(
  reminder: Reminder,
  { situation, test, plan }: CurrentPlan,
  wanted: Wanted[],
): "keep" | "complete" | "cancel" {
  if (reminder.kind === "wait") return "cancel";
  const slow = SLOW_PRODUCTS.find(([product]) => reminder.id === retestId(reminder.planId, product));
  const isReplaced = wanted.some(({ id }) => id === retestId(plan.id, slow?.[0] ?? null));
  if (!slow) {
    if (test[sanitizerReading(situation.pool)] !== null || test.ph !== null) return "complete";
    return isReplaced ? "cancel" : "keep";
  }
  const [product, reading] = slow;
  if (isReplaced || situation.additions.every(({ type }) => type !== product)) return "cancel";
  const from = Date.parse(reminder.dueAt) - NEAR_ENOUGH_MS;
  const retested = situation.tests.some((later) => later[reading] != null && Date.parse(later.takenAt) >= from);
  return retested ? "complete" : "keep";
}

/** Brings a pool's plan reminders in line with its current plan. */
export async function setReminders(tx: Transaction, current: CurrentPlan): Promise<void> {
  const { plan, test } = current;
  const wanted = [...endOfWait(current), ...((await morningTest(tx, current)) ?? dueRetests(current))];
  await setOwnReminders(tx, current, wanted);
  for (const reminder of await openPlanReminders(tx.db, plan.poolId)) {
    const fate = reminder.planId === plan.id ? "keep" : fateOf(reminder, current, wanted);
    if (fate === "cancel") await tx.remove("reminders", reminder.id);
    if (fate === "complete") await tx.update("reminders", reminder.id, { doneAt: test.takenAt });
  }
}

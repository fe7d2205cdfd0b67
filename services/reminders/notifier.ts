import type { RecordKind } from "@/records/kinds";
import { tierAt } from "@/records/tiers";
import type { Accounts } from "../account/accounts";
import type { Change } from "../logbook";
import type { DeviceServices, Unsubscribe } from "../ports";
import { oneAtATime } from "../sync/oneAtATime";
import { reconcileNotifications } from "./reconcileNotifications";

const NOTIFYING_KINDS: RecordKind[] = ["pools", "reminders", "warnings"];

/** A change without kinds is to a preference or to the user. */
const mayMatter = ({ kinds }: Change) => kinds.size === 0 || NOTIFYING_KINDS.some((kind) => kinds.has(kind));

/** Keeps notifications in step with the signed-in account through every write and sync. Returns a way to check now. */
export function startNotifier(accounts: Accounts, device: DeviceServices, isInFront: () => boolean) {
  const reconcile = oneAtATime(async () => {
    const { status, session } = accounts.state.get();
    if (status !== "ready") return;
    const tier = tierAt(session.user.get(), device.clock.now());
    // A sign-out cancels everything, and a run that it overtakes must not put anything back.
    const schedule: typeof device.push.schedule = async (reminder) => {
      if (!session.isClosed()) await device.push.schedule(reminder);
    };
    try {
      const push = { ...device.push, schedule };
      await reconcileNotifications({ logbook: session.logbook, push, tier, mayAsk: isInFront() });
    } catch (error) {
      if (!session.isClosed()) device.reportError(error);
    }
  });

  let stopFollowing: Unsubscribe | undefined;
  accounts.state.subscribe(({ session }) => {
    stopFollowing?.();
    stopFollowing = session?.changes.subscribe((change) => mayMatter(change) && reconcile());
    void reconcile();
  });
  return reconcile;
}

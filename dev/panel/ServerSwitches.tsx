import { format } from "date-fns/format";
import { useSyncExternalStore } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { DAY_MS, HOUR_MS } from "@/engine";
import { useNow } from "@/hooks/useNow";
import type { Tier } from "@/records/tiers";
import { devApi } from "../devApi";
import type { FakeBilling } from "../standIns/fakeBilling";
import { remembered } from "../standIns/remembered";
import { switches } from "../standIns/switches";
import { ActionGroup } from "./ActionGroup";

const PRESETS = {
  faults: {
    Healthy: {},
    Slow: { delayMs: 3000 },
    Offline: { offline: true },
    "Error 429": { status: 429 },
    "Error 500": { status: 500 },
  },
  weather: {
    Mild: {},
    "Heavy rain": { rainMm: [0, 45] },
    "Heat wave": { maxTempC: [30, 38, 39, 38] },
  },
};

const lastChosen = remembered("presets", { faults: "Healthy", weather: "Mild" });

const presetActions = (route: keyof typeof PRESETS) =>
  Object.fromEntries(
    Object.entries(PRESETS[route]).map(([name, body]) => [
      name,
      () => devApi.post(`/dev/${route}`, body).then(() => lastChosen.update({ [route]: name })),
    ]),
  );

async function setClocksAhead(clockAheadMs: number) {
  await devApi.post("/dev/clock", { now: new Date(Date.now() + clockAheadMs) });
  switches.update({ clockAheadMs });
}

const skip = (ms: number) => () => setClocksAhead(switches.get().clockAheadMs + ms);

const CLOCK_ACTIONS = {
  "+30 min": skip(HOUR_MS / 2),
  "+4 hours": skip(4 * HOUR_MS),
  "+1 day": skip(DAY_MS),
  "+31 days": skip(31 * DAY_MS),
  "Real time": () => setClocksAhead(0),
};

export function ServerSwitches({ billing }: { billing: FakeBilling }) {
  const { user, tier, sync } = useAccount();
  const now = useNow(1000);
  const { faults, weather } = useSyncExternalStore(lastChosen.subscribe, lastChosen.get);

  const become = (newTier: Tier) => () => devApi.post("/dev/login", { email: user.email, tier: newTier });
  const tierActions = { Free: become("free"), Trial: become("trial"), Paid: become("paid") };

  // Only once, because a 401 closes this panel along with the session.
  async function refuseOneSync() {
    await devApi.post("/dev/faults", { status: 401 });
    await sync.records().finally(presetActions("faults").Healthy);
  }

  return (
    <>
      <ActionGroup label={`Tier: ${tier}`} actions={{ ...tierActions, Cancel: billing.cancel, Lapse: billing.lapse }} />
      <ActionGroup label={`Server: ${faults}`} actions={{ ...presetActions("faults"), "Error 401": refuseOneSync }} />
      <ActionGroup label={`Clock: ${format(now, "PPp")}`} actions={CLOCK_ACTIONS} />
      <ActionGroup label={`Weather: ${weather}`} actions={presetActions("weather")} />
    </>
  );
}

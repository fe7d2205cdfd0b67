import { v5 as uuidFromName } from "uuid";
import { DAY_MS } from "@/engine";
import type { Warning } from "@/records/schemas";
import type { Threat } from "./threats";

/** A storm that the forecast moves by a day is the same storm. Falling chlorine is one event until it is mended. */
const isSameEvent = (warning: Warning, threat: Threat) =>
  warning.kind === threat.kind &&
  (threat.kind === "fc_drop" || Math.abs(Date.parse(warning.forAt) - Date.parse(threat.forAt)) < 1.5 * DAY_MS);

/** An event that leaves the forecast and comes back gets its old id, so that it is not announced twice. */
const eventId = (poolId: string, { kind, forAt }: Threat) =>
  uuidFromName(`halfjug://pools/${poolId}/${kind}/${forAt}`, uuidFromName.URL);

/** The records to save so that a pool's live warnings are its threats, one each. */
export function warningChanges(poolId: string, live: Warning[], threats: Threat[], now: Date): Warning[] {
  const updatedAt = now.toISOString();
  const withdrawn = live
    .filter((warning) => !threats.some((threat) => isSameEvent(warning, threat)))
    .map((warning) => ({ ...warning, deleted: true, updatedAt }));
  const issued = threats.flatMap((threat) => {
    const standing = live.find((warning) => isSameEvent(warning, threat));
    if (standing?.message === threat.message) return [];
    return { ...threat, id: standing?.id ?? eventId(poolId, threat), poolId, deleted: false, updatedAt };
  });
  return [...withdrawn, ...issued];
}

import { formatNumber, plural } from "@/engine";
import type { SyncState } from "@/hooks/useSync";

const PROBLEMS = {
  offline: { summary: "Offline", detail: "Saved on this phone. Will sync when online." },
  server: { summary: "Retrying", detail: "Saved on this phone. Our server is having trouble, so we’ll keep trying." },
  phone: { summary: "Retrying", detail: "This phone couldn’t store the latest changes. Check that it has free space." },
};

/** `summary` fits a row in Settings. */
export function describeSync({ running, problem, unsent, refusals }: SyncState) {
  if (problem) return { ...PROBLEMS[problem], icon: "cloud-offline-outline", tint: "attention" } as const;
  if (refusals.length > 0) {
    const summary = `${formatNumber(refusals.length)} not accepted`;
    const detail = "Kept on this phone only. Edit or delete what is listed here, and it syncs.";
    return { summary, detail, icon: "alert-circle-outline", tint: "attention" } as const;
  }
  if (running || unsent > 0) {
    return { summary: "Syncing…", detail: "You can keep using the app.", icon: "sync-outline", tint: "link" } as const;
  }
  const detail = "Everything on this phone is in your account.";
  return { summary: "Up to date", detail, icon: "cloud-done-outline", tint: "good" } as const;
}

export const unsentInWords = (unsent: number) => (unsent === 0 ? "Nothing" : plural(unsent, "change"));

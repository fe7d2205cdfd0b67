import type { Dependencies } from "@/server/dependencies";
import type { StoredUser } from "@/server/store/types";

/** Brings one account's warnings up to date. */
export async function refreshWarnings(_deps: Dependencies, _user: StoredUser): Promise<void> {}

/** Brings every account's warnings up to date. */
export async function checkWarnings(_deps: Dependencies): Promise<void> {}

import type { Dependencies } from "@/server/dependencies";
import type { StoredUser } from "@/server/store/types";

export async function seedDemoSeason(_deps: Dependencies, _user: StoredUser): Promise<void> {}

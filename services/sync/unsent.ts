import { photoIdsInUse } from "@/database/photos";
import { countUnsent } from "@/database/unsent";
import type { Logbook } from "../logbook";
import { heldPhotos } from "../photos/heldPhotos";

/** The records and photos that exist on this phone alone. */
export async function unsentChanges({ db }: Logbook): Promise<number> {
  const waiting = (await heldPhotos(db)).filter(({ sent }) => !sent);
  const inUse = waiting.length > 0 ? await photoIdsInUse(db) : new Set();
  return (await countUnsent(db)) + waiting.filter(({ id }) => inUse.has(id)).length;
}

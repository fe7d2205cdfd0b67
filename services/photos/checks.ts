import { newestPhotoChecks } from "@/database/photos";
import { findRecord } from "@/database/records";
import { HOUR_MS } from "@/engine";
import type { PhotoReply } from "@/records/api";
import type { Appearance, PhotoCheck } from "@/records/schemas";
import type { Logbook } from "../logbook";
import { dropPhoto, keepPickedPhoto, type PhotoKeeper } from "./heldPhotos";

const LISTED_CHECKS = 12;
const CURRENT_MS = 12 * HOUR_MS;

export const isWaiting = ({ status }: PhotoCheck) => status === "queued" || status === "analyzing";
export const showsAlgae = ({ appearance }: PhotoCheck) => appearance === "green" || appearance === "dark_green";
export const takenAtOf = ({ takenAt, updatedAt }: PhotoCheck) => takenAt ?? updatedAt;

/** The check that the owner opened or else the newest, while its answer is awaited or fresh. */
export function checkToShow(newestFirst: PhotoCheck[], openedId: string | null, now: Date): PhotoCheck | undefined {
  const isCurrent = (check: PhotoCheck) => isWaiting(check) || now.getTime() - Date.parse(check.updatedAt) < CURRENT_MS;
  return newestFirst.find(({ id }) => id === openedId) ?? newestFirst.slice(0, 1).find(isCurrent);
}

export const listPhotoChecks = ({ db }: Logbook, poolId: string): Promise<PhotoCheck[]> =>
  newestPhotoChecks(db, poolId, LISTED_CHECKS);

/** The next sync sends it. */
export async function queuePhotoCheck(keeper: PhotoKeeper, poolId: string, uri: string): Promise<PhotoCheck> {
  const id = await keepPickedPhoto(keeper, uri);
  return keeper.logbook.write((tx) =>
    tx.create("photoChecks", {
      id,
      poolId,
      status: "queued",
      imagePath: `/photos/${id}`,
      takenAt: tx.now().toISOString(),
    }),
  );
}

/** A null answer means that the photo could not be read. A check that was deleted or settled meanwhile is left alone. */
export const answerPhotoCheck = (logbook: Logbook, id: string, answer: PhotoReply | null) =>
  logbook.write(async (tx) => {
    const check = await findRecord(tx.db, "photoChecks", id);
    if (check && isWaiting(check))
      await tx.update("photoChecks", id, { ...answer, status: answer ? "done" : "failed" });
  });

export const correctAppearance = (logbook: Logbook, id: string, appearance: Appearance) =>
  logbook.write((tx) => tx.update("photoChecks", id, { appearance, confidence: null, status: "done" }));

export async function deletePhotoCheck(keeper: PhotoKeeper, id: string): Promise<void> {
  await keeper.logbook.write((tx) => tx.remove("photoChecks", id));
  await dropPhoto(keeper, id);
}

import type { Db } from "@/database/database";
import { localValue, readLocal } from "@/database/localValues";
import type { Logbook } from "../logbook";
import type { PhotoFiles } from "../ports";

/** A photo whose file is on this phone. */
interface HeldPhoto {
  id: string;
  keptAt: string;
  /** False until the server has had it. */
  sent: boolean;
}

export interface PhotoKeeper {
  logbook: Logbook;
  photoFiles: PhotoFiles;
}

const HELD_PHOTOS = localValue<HeldPhoto[]>("photos.held", []);

/** Newest first. */
export const heldPhotos = (db: Db) => readLocal(db, HELD_PHOTOS);

const changeHeld = (logbook: Logbook, change: (held: HeldPhoto[]) => HeldPhoto[]) =>
  logbook.write(async (tx) => tx.setLocal(HELD_PHOTOS, change(await heldPhotos(tx.db))));

const without = (id: string, held: HeldPhoto[]) => held.filter((photo) => photo.id !== id);

export async function holdPhoto(
  { logbook, photoFiles }: PhotoKeeper,
  { id, sent }: Omit<HeldPhoto, "keptAt">,
  source: Parameters<PhotoFiles["save"]>[1],
): Promise<void> {
  await photoFiles.save(id, source);
  await changeHeld(logbook, (held) => [{ id, sent, keptAt: logbook.now().toISOString() }, ...without(id, held)]);
}

/** Gives the new photo's id. It is sent once a saved record names it. */
export async function keepPickedPhoto(keeper: PhotoKeeper, uri: string): Promise<string> {
  const id = keeper.logbook.newId();
  await holdPhoto(keeper, { id, sent: false }, uri);
  return id;
}

export const markPhotoSent = (logbook: Logbook, id: string) =>
  changeHeld(logbook, (held) => held.map((photo) => (photo.id === id ? { ...photo, sent: true } : photo)));

export async function dropPhoto({ logbook, photoFiles }: PhotoKeeper, id: string): Promise<void> {
  await photoFiles.remove(id);
  await changeHeld(logbook, (held) => without(id, held));
}

import { photoIdsInUse } from "@/database/photos";
import { findRecord } from "@/database/records";
import { DAY_MS } from "@/engine";
import type { PhotoReply } from "@/records/api";
import type { PhotoCheck } from "@/records/schemas";
import { isApiError, type ApiClient } from "../apiClient";
import { answerPhotoCheck } from "./checks";
import { dropPhoto, heldPhotos, holdPhoto, markPhotoSent, type PhotoKeeper } from "./heldPhotos";

/** No record names a photo yet while the form that it was picked for is open. */
const UNUSED_KEEP_MS = 7 * DAY_MS;

interface PhotoLink extends PhotoKeeper {
  api: ApiClient;
}

/** Gives a check's answer. A photo that is lost or refused gives none, and is not worth another try. */
async function upload(
  { api, photoFiles }: PhotoLink,
  id: string,
  check: PhotoCheck | null,
): Promise<PhotoReply | null> {
  if ((await photoFiles.uri(id)) === null) return null;
  const form = new FormData();
  await photoFiles.appendToForm(id, form, "photo");
  try {
    if (check) {
      form.append("id", id);
      form.append("poolId", check.poolId);
      return (await api.postForm<PhotoReply>("/photos", form)).data;
    }
    await api.putForm(`/photos/${id}`, form);
  } catch (error) {
    if (!isApiError(error, "invalid_photo") && !isApiError(error, "too_large")) throw error;
  }
  return null;
}

/** Sends the photos that the server lacks, and clears away those that nothing uses. */
export async function sendQueuedPhotos(link: PhotoLink): Promise<void> {
  const { logbook } = link;
  const held = await heldPhotos(logbook.db);
  if (held.length === 0) return;

  const inUse = await photoIdsInUse(logbook.db);
  for (const { id, sent, keptAt } of held) {
    if (!inUse.has(id)) {
      if (logbook.now().getTime() - Date.parse(keptAt) > UNUSED_KEEP_MS) await dropPhoto(link, id);
    } else if (!sent) {
      const answer = await upload(link, id, await findRecord(logbook.db, "photoChecks", id));
      await logbook.write(async (tx) => {
        await answerPhotoCheck(tx, id, answer);
        await markPhotoSent(tx, id);
      });
    }
  }
}

/** Where to show a photo from. One that was taken on another phone is downloaded, and kept. */
export async function photoUri(link: PhotoLink, id: string): Promise<string | null> {
  const held = await link.photoFiles.uri(id);
  if (held !== null) return held;
  const { data } = await link.api.get<ArrayBuffer>(`/photos/${id}`, { responseType: "arraybuffer" });
  await holdPhoto(link, { id, sent: true }, new Uint8Array(data));
  return link.photoFiles.uri(id);
}

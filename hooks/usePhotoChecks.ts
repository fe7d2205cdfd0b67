import { useConfirm } from "@/contexts/FeedbackContext";
import type { Appearance } from "@/records/schemas";
import { correctAppearance, deletePhotoCheck, listPhotoChecks, queuePhotoCheck } from "@/services/photos/checks";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";
import { usePhotoLink, usePhotoPicker } from "./usePhotos";

export const usePhotoChecks = (poolId: string) =>
  useLogbookQuery(["photoChecks", poolId], (logbook) => listPhotoChecks(logbook, poolId));

export function useNewPhotoCheck(poolId: string, onQueued: () => void) {
  const link = usePhotoLink();
  return usePhotoPicker((uri) => queuePhotoCheck(link, poolId, uri).then(onQueued));
}

export const useCorrectAppearance = (checkId: string) =>
  useLogbookMutation((logbook, appearance: Appearance) => correctAppearance(logbook, checkId, appearance));

export function useDeletePhotoCheck() {
  const link = usePhotoLink();
  const confirm = useConfirm();
  return useLogbookMutation(async (_logbook, checkId: string) => {
    const agreed = await confirm({
      title: "Delete this photo?",
      message: "It goes from all your phones, and can’t be brought back.",
      confirmLabel: "Delete",
      danger: true,
    });
    if (agreed) await deletePhotoCheck(link, checkId);
  });
}

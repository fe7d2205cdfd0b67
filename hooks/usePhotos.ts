import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { keepPickedPhoto } from "@/services/photos/heldPhotos";
import { photoUri } from "@/services/photos/transfer";
import type { PhotoSource } from "@/services/ports";

const RETRY_MS = 15_000;

export function usePhotoLink() {
  const { logbook, api } = useAccount();
  return { logbook, api, photoFiles: useDevice().photoFiles };
}

export function usePhotoUri(photoId: string) {
  const link = usePhotoLink();
  return useQuery({
    queryKey: ["photo", useAccount().user.id, photoId],
    queryFn: () => photoUri(link, photoId),
    staleTime: Infinity,
    retry: false,
    // The phone that took it may not have sent it yet.
    refetchInterval: ({ state }) => state.data === undefined && RETRY_MS,
  });
}

/** Opens the camera or the library, and hands the owner's choice to `keep`. */
export function usePhotoPicker(keep: (uri: string) => Promise<unknown>) {
  const { pickPhoto } = useDevice();
  const [cameraRefused, setCameraRefused] = useState(false);
  const { mutate: pick, isError: failed } = useMutation({
    async mutationFn(source: PhotoSource) {
      const picked = await pickPhoto(source);
      setCameraRefused(picked.outcome === "refused");
      if (picked.outcome === "picked") await keep(picked.uri);
    },
    meta: { showsOwnError: true },
  });
  return { pick, cameraRefused, failed };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** A picker for a note's or a chore's photo. */
export function useAttachPhoto(onAttached: (photoId: string) => void) {
  const link = usePhotoLink();
  return usePhotoPicker(async (uri) => onAttached(await keepPickedPhoto(link, uri)));
}

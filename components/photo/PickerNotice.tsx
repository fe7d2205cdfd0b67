import { Notice } from "@/components/kit";
import type { PhotoPicker } from "@/hooks/usePhotos";

/** Why no photo came, and the way on. */
export function PickerNotice({ picker }: { picker: PhotoPicker }) {
  if (picker.failed)
    return <Notice tint="act" title="That photo couldn’t be used" detail="Take or choose another one." />;
  if (!picker.cameraRefused) return null;
  return (
    <Notice
      tint="attention"
      icon="images"
      title="No camera access"
      detail="Choose from your photo library, or allow the camera in phone settings."
      onPress={() => picker.pick("library")}
    />
  );
}

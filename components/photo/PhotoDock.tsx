import { Button, Inline, Stack } from "@/components/kit";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { PhotoPicker } from "@/hooks/usePhotos";
import { PickerNotice } from "./PickerNotice";

interface PhotoDockProps {
  picker: PhotoPicker;
  /** Once there is a result, what to do about it matters more than another photo. */
  hasResult: boolean;
}

export function PhotoDock({ picker, hasResult }: PhotoDockProps) {
  return (
    <Stack>
      <PickerNotice picker={picker} />
      <Inline>
        <Button label="Library" variant="outline" onPress={() => picker.pick("library")} />
        <Button
          label={hasResult ? "Take another" : "Take a photo"}
          icon={useIsCramped() ? undefined : "camera-outline"}
          variant={hasResult ? "outline" : "ink"}
          grow
          onPress={() => picker.pick("camera")}
        />
      </Inline>
    </Stack>
  );
}

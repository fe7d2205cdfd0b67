import { Button, FieldFrame, Inline, Stack } from "@/components/kit";
import { useAttachPhoto } from "@/hooks/usePhotos";
import { PickerNotice } from "./PickerNotice";
import { StoredPhoto } from "./StoredPhoto";

interface PhotoFieldProps {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function PhotoField({ photoId, onChange }: PhotoFieldProps) {
  const picker = useAttachPhoto(onChange);
  return (
    <FieldFrame label="Photo (optional)">
      {photoId ? (
        <Stack>
          <StoredPhoto photoId={photoId} />
          <Button label="Remove photo" icon="trash-outline" variant="outline" small onPress={() => onChange(null)} />
        </Stack>
      ) : (
        <Stack>
          <Inline>
            <Button
              label="Camera"
              icon="camera-outline"
              variant="outline"
              small
              grow
              onPress={() => picker.pick("camera")}
            />
            <Button
              label="Library"
              icon="images-outline"
              variant="outline"
              small
              grow
              onPress={() => picker.pick("library")}
            />
          </Inline>
          <PickerNotice picker={picker} />
        </Stack>
      )}
    </FieldFrame>
  );
}

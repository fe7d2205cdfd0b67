import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import type { PhotoSource, PickedPhoto } from "../ports";

const LONGEST_SIDE = 1280;
const JPEG_QUALITY = 0.8;

/** Drawing the pixels into a new file leaves the EXIF data behind, and the location with it. */
async function redrawAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const canvas = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    canvas.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await canvas.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  // The system's library picker needs no permission.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return { outcome: "refused" };
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: "images" })).assets?.[0];
  return photo ? { outcome: "picked", uri: await redrawAsJpeg(photo) } : { outcome: "cancelled" };
}

import sharp from "sharp";
import { ApiError } from "@/server/http/errors";

/** The largest phone cameras take 50 megapixels. */
const MAX_MEGAPIXELS = 52;
const STORED_SIDE = 1600;

// Uploads reach only these decoders. The others (SVG, TIFF ...) can be made to do a great deal of work.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"] });

const refuse = (message: string) => () => {
  throw new ApiError("invalid_photo", message);
};

/** An upload as an upright JPEG of a modest size, without its location or any other metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  const photo = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuse("That file is not a JPEG, PNG or WebP photo."));
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError("too_large", `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return photo
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(refuse("That photo is damaged. Take or choose another."));
}

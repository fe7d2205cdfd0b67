import sharp from "sharp";
import { ApiError } from "@/server/http/errors";

/** The largest phone cameras take 50 megapixels. A progressive file has to be decoded whole, in memory. */
const MAX_MEGAPIXELS = { sequential: 52, progressive: 13 };
const STORED_SIDE = 1600;

// Uploads reach only these decoders. The others (SVG, TIFF ...) can be made to do a great deal of work.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"] });
sharp.cache(false); // No upload is seen twice.

const refuse = (message: string) => () => {
  throw new ApiError("invalid_photo", message);
};

/** An upload as an upright JPEG of a modest size, without its location or any other metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  const photo = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height, isProgressive } = await photo
    .metadata()
    .catch(refuse("That file is not a JPEG, PNG or WebP photo."));
  const megapixels = MAX_MEGAPIXELS[isProgressive ? "progressive" : "sequential"];
  if (width * height > megapixels * 1e6) {
    throw new ApiError("too_large", `A photo of this kind can have at most ${megapixels} megapixels.`);
  }
  return photo
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(refuse("That photo is damaged. Take or choose another."));
}

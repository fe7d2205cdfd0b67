import { Router, raw, type ErrorRequestHandler, type Request, type Response } from "express";
import multer from "multer";
import { MAX_PHOTO_BYTES } from "@/records/api";
import { id } from "@/records/fields";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies } from "@/server/dependencies";
import { bodyReader } from "@/server/http/body";
import { ApiError } from "@/server/http/errors";
import { checkPhoto } from "./appearance";
import { cleanPhoto } from "./cleanPhoto";

const readAddress = bodyReader({ id: id().required() });
const readCheck = bodyReader({ id: id().required(), poolId: id().required() });

const refuseUpload: ErrorRequestHandler = (error: { code?: string; status?: number }, _request, _response, next) =>
  next(
    error.code === "LIMIT_FILE_SIZE" || error.status === 413
      ? new ApiError("too_large", `A photo can be at most ${MAX_PHOTO_BYTES / 1e6} MB.`)
      : new ApiError("invalid_request", "Send one file, in the form field “photo”."),
  );

/** The photo comes in a form's `photo` field, or as the whole body. */
const readUpload = [
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 } }).single("photo"),
  raw({ type: () => true, limit: MAX_PHOTO_BYTES }),
  refuseUpload,
];

export function photoRoutes({ store, clock }: Dependencies): Router {
  const router = Router();

  async function keepUpload(photoId: string, request: Request, response: Response): Promise<Buffer> {
    const upload: unknown = request.file?.buffer ?? request.body;
    if (!Buffer.isBuffer(upload) || upload.length === 0) throw new ApiError("invalid_photo", "No photo was sent.");
    const bytes = await cleanPhoto(upload);
    await store.transact(signedInUser(response).id, (account) =>
      account.savePhoto({ id: photoId, bytes, savedAt: clock.now() }),
    );
    return bytes;
  }

  router.post("/photos", readUpload, async (request: Request, response: Response) => {
    const check = readCheck(request.body);
    response.json(await checkPhoto(await keepUpload(check.id, request, response)));
  });

  router.put("/photos/:id", readUpload, async (request: Request, response: Response) => {
    await keepUpload(readAddress(request.params).id, request, response);
    response.sendStatus(204);
  });

  router.get("/photos/:id", async (request, response) => {
    const bytes = await store.account(signedInUser(response).id).photo(readAddress(request.params).id);
    if (!bytes) throw new ApiError("not_found", "There is no such photo.");
    response.type("jpeg").send(bytes);
  });

  return router;
}

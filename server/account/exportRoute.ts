import { pipeline } from "node:stream/promises";
import type { RequestHandler } from "express";
import { EXPORT_FORMATS, exportFile } from "@/records/export";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/errors";
import { presentUser } from "./users";

const PAGE_RECORDS = 500;

/** Reads the next page only when the phone has taken the last, so memory stays flat however much there is. */
export const sendExport =
  ({ store, clock }: Dependencies): RequestHandler =>
  async (request, response) => {
    const format = EXPORT_FORMATS.find((name) => name === String(request.query.format ?? "json").toLowerCase());
    if (!format) throw new ApiError("invalid_request", `format must be ${EXPORT_FORMATS.join(" or ")}`);

    const user = presentUser(signedInUser(response), clock.now());
    const { name, mimeType, chunks } = exportFile(format, {
      user,
      exportedAt: clock.now(),
      page: (kind, afterId) => store.account(user.id).page(kind, afterId, PAGE_RECORDS),
    });
    await pipeline(chunks, response.attachment(name).type(mimeType));
  };

import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ValidationError } from "yup";
import type { ErrorReply } from "@/records/api";
import { signInAgain } from "@/server/auth/bearer";
import { MissingAccountError } from "@/server/store/types";
import { ApiError } from "./errors";

/** Null when the fault is ours. */
function asRefusal(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) return new ApiError("invalid_request", error.message);
  if (error instanceof MissingAccountError) return signInAgain();

  // Express and its body parsers put a status on what they refuse.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError("too_large", "The request is too large.");
  return status >= 400 && status < 500 ? new ApiError("invalid_request", "The request could not be read.") : null;
}

export const errorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (err: unknown, request, response, _next) => {
    const refusal = asRefusal(err);
    if (!refusal) logger.error({ err, method: request.method, route: request.route?.path }, "A request failed");

    // A download that has begun is cut off, so that it can't be taken for a whole file.
    if (response.headersSent) return void response.destroy();

    const { status, code, message } = refusal ?? new ApiError("server_error", "Something went wrong. Try again.");
    response.status(status).json({ error: { code, message } } satisfies ErrorReply);
  };

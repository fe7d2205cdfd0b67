import type { Request, RequestHandler, Response } from "express";
import { endedByDeletion } from "@/server/account/deletion";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/errors";
import type { StoredUser } from "@/server/store/types";
import { hashSecret } from "./secrets";

export const signInAgain = () => new ApiError("unauthorized", "Sign in to continue.");
const accountDeleted = () => new ApiError("account_deleted", "This account was deleted.");

export function bearerTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) throw signInAgain();
  return hashSecret(token);
}

export const requireSession =
  (deps: Dependencies): RequestHandler =>
  async (request, response, next) => {
    const tokenHash = bearerTokenHash(request);
    const user = await deps.store.sessions.user(tokenHash);
    if (user === null) throw (await endedByDeletion(deps, tokenHash)) ? accountDeleted() : signInAgain();
    response.locals.user = user;
    next();
  };

/** The user whose bearer token came with the request, on any route behind `requireSession`. */
export const signedInUser = (response: Response): StoredUser => response.locals.user;

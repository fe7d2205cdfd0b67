import type { Request, RequestHandler, Response } from "express";
import { ApiError } from "@/server/http/errors";
import type { Sessions, StoredUser } from "@/server/store/types";
import { hashSecret } from "./secrets";

export const signInAgain = () => new ApiError("unauthorized", "Sign in to continue.");

export function bearerTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) throw signInAgain();
  return hashSecret(token);
}

export const requireSession =
  (sessions: Sessions): RequestHandler =>
  async (request, response, next) => {
    const user = await sessions.user(bearerTokenHash(request));
    if (user === null) throw signInAgain();
    response.locals.user = user;
    next();
  };

/** The user whose bearer token came with the request, on any route behind `requireSession`. */
export const signedInUser = (response: Response): StoredUser => response.locals.user;

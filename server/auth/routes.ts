import { Router, json, type Request } from "express";
import { string } from "yup";
import { IDENTITY_PROVIDERS } from "@/records/api";
import { oneOf } from "@/records/fields";
import { emailAddress, signInCode } from "@/records/signIn";
import type { Dependencies } from "@/server/dependencies";
import { bodyReader } from "@/server/http/body";
import { ApiError } from "@/server/http/errors";
import { limitRate, perNetworkAddress } from "@/server/http/rateLimits";
import { bearerTokenHash } from "./bearer";
import { sendSignInMail, userOfCode, userOfLink } from "./emailSignIn";
import { userOfPlatformProof } from "./platformSignIn";
import { hashSecret } from "./secrets";
import { startSession } from "./sessions";
import { signInPage } from "./signInPage";

const readAddress = bodyReader({ email: emailAddress() });

const readProof = bodyReader({
  token: string().trim(),
  email: emailAddress().optional(),
  code: signInCode().optional(),
  provider: oneOf(IDENTITY_PROVIDERS),
  idToken: string(),
  nonce: string(),
  timeZone: string().nullable(),
});

const perEmailAddress = (request: Request) => hashSecret(readAddress(request.body).email);

function userOfProof(deps: Dependencies, proof: ReturnType<typeof readProof>) {
  const { token, email, code, provider, idToken, nonce } = proof;
  if (token) return userOfLink(deps, token);
  if (email && code) return userOfCode(deps, email, code);
  if (provider && idToken && nonce) return userOfPlatformProof(deps, { provider, idToken, nonce });
  throw new ApiError("invalid_request", "Send a token; an email and a code; or a provider, an idToken and a nonce.");
}

export function authRoutes(deps: Dependencies): Router {
  const router = Router();
  const limitSignIns = limitRate(deps, "signIn", perNetworkAddress);
  const limitMail = limitRate(deps, "mail", perEmailAddress);

  router.get("/sign-in", signInPage(deps.links.appSignInUrl));

  router.post("/auth/email", limitSignIns, json(), limitMail, async (request, response) => {
    await sendSignInMail(deps, readAddress(request.body).email);
    response.status(202).json({});
  });

  router.post("/auth/verify", limitSignIns, json(), async (request, response) => {
    const proof = readProof(request.body);
    response.json(await startSession(deps, await userOfProof(deps, proof), proof.timeZone));
  });

  router.post("/auth/sign-out", async (request, response) => {
    await deps.store.sessions.remove(bearerTokenHash(request));
    response.status(204).end();
  });

  return router;
}

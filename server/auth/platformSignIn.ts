import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";
import type { IdentityProvider, PlatformProof } from "@/records/api";
import { newUser } from "@/server/account/users";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/errors";
import type { Identity, StoredUser } from "@/server/store/types";
import { PROVIDERS } from "./providers";
import { hashSecret } from "./secrets";

const CLOCK_TOLERANCE_S = 30;

/** Tells a key server that is down from a token that names no key of theirs. */
const reportingOutage =
  (keys: JWTVerifyGetKey, providerName: string): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError("unavailable", `We couldn't reach ${providerName}. Try again, or sign in by email.`);
    }
  };

async function verifiedClaims({ identityKeys, store, clock }: Dependencies, proof: PlatformProof) {
  const { name, issuers } = PROVIDERS[proof.provider];
  const client = identityKeys[proof.provider];
  if (!client) throw new ApiError("invalid_sign_in", `${name} sign-in isn't available. Sign in by email.`);

  const refusal = new ApiError("invalid_sign_in", `${name} didn't confirm that sign-in. Try again.`);
  const { payload } = await jwtVerify<{ sub: string; exp: number }>(proof.idToken, reportingOutage(client.keys, name), {
    algorithms: ["RS256", "ES256"],
    issuer: issuers,
    audience: client.clientIds,
    requiredClaims: ["sub", "exp"],
    currentDate: clock.now(),
    clockTolerance: CLOCK_TOLERANCE_S,
  }).catch((error: unknown) => Promise.reject(error instanceof errors.JOSEError ? refusal : error));
  if (payload.nonce !== proof.nonce) throw refusal;

  // A nonce works once, so a token that was overheard can't be played again.
  const validUntil = new Date((payload.exp + CLOCK_TOLERANCE_S) * 1000);
  const uses = await store.counters.hit(`nonce ${hashSecret(payload.sub + proof.nonce)}`, clock.now(), validUntil);
  if (uses.hits > 1) throw refusal;
  return payload;
}

/** Null unless the provider vouches for it, since an address joins the account that already has it. */
function trustedEmail(provider: IdentityProvider, claims: JWTPayload): string | null {
  const email = typeof claims.email === "string" ? claims.email.trim().toLowerCase() : "";
  const isVerified = claims.email_verified === true || claims.email_verified === "true";
  return email && isVerified && PROVIDERS[provider].vouchesFor(email, claims) ? email : null;
}

async function userOfIdentity(deps: Dependencies, identity: Identity, email: string | null): Promise<StoredUser> {
  const { users } = deps.store;
  const known = await users.byIdentity(identity);
  if (known) return known;

  const user = await users.findOrAdd(newUser(email, deps.clock.now()));
  if (await users.addIdentity(identity, user.id)) return user;

  // Another first sign-in was quicker. Without an address, nothing could ever reach the account made here.
  if (email === null) await users.remove(user.id);
  return userOfIdentity(deps, identity, email);
}

export async function userOfPlatformProof(deps: Dependencies, proof: PlatformProof): Promise<StoredUser> {
  const claims = await verifiedClaims(deps, proof);
  return userOfIdentity(deps, { provider: proof.provider, subject: claims.sub }, trustedEmail(proof.provider, claims));
}

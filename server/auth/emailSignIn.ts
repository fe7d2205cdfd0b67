import { MINUTE_MS } from "@/engine";
import { newUser } from "@/server/account/users";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/errors";
import type { StoredUser } from "@/server/store/types";
import { hashSecret, newCode, newToken } from "./secrets";
import { CHALLENGE_MINUTES, signInMail } from "./signInMail";

export const MAX_CODE_TRIES = 5;

export async function sendSignInMail({ store, mailer, links, clock, logger }: Dependencies, email: string) {
  const token = newToken();
  const code = newCode();
  await store.emailChallenges.add({
    email,
    tokenHash: hashSecret(token),
    codeHash: hashSecret(`${email} ${code}`),
    codeTries: 0,
    expiresAt: new Date(clock.now().getTime() + CHALLENGE_MINUTES * MINUTE_MS).toISOString(),
  });
  try {
    // A browser never sends a fragment, so the token reaches no log.
    await mailer.send(signInMail(email, `${links.publicUrl}/sign-in#token=${token}`, code));
  } catch (err) {
    logger.error({ err }, "Could not send a sign-in mail");
    throw new ApiError("unavailable", "We couldn't send the email. Check the address and try again.");
  }
}

async function spendChallenge({ store, clock }: Dependencies, tokenHash: string, proof: "link" | "code") {
  const challenge = await store.emailChallenges.take(tokenHash);
  if (challenge === null || new Date(challenge.expiresAt) <= clock.now()) {
    throw new ApiError("invalid_sign_in", `That ${proof} has expired or was already used. Ask for a new email.`);
  }
  return store.users.findOrAdd(newUser(challenge.email, clock.now()));
}

export const userOfLink = (deps: Dependencies, token: string): Promise<StoredUser> =>
  spendChallenge(deps, hashSecret(token), "link");

/** Mail can be slow, so the code of any unexpired mail works. Each try counts against them all. */
export async function userOfCode(deps: Dependencies, email: string, code: string): Promise<StoredUser> {
  const challenges = await deps.store.emailChallenges.countTry(email);
  const open = challenges.filter(({ codeTries }) => codeTries <= MAX_CODE_TRIES);
  if (open.length === 0) throw new ApiError("invalid_sign_in", "That code no longer works. Ask for a new email.");

  const typedHash = hashSecret(`${email} ${code}`);
  const match = open.find(({ codeHash }) => codeHash === typedHash);
  if (!match) throw new ApiError("invalid_sign_in", "That code isn't right. Check it and try again.");
  return spendChallenge(deps, match.tokenHash, "code");
}

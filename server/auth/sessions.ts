import type { SignInReply } from "@/records/api";
import { isTimeZone, presentUser } from "@/server/account/users";
import type { Dependencies } from "@/server/dependencies";
import type { StoredUser } from "@/server/store/types";
import { hashSecret, newToken } from "./secrets";

/** The account takes the phone's time zone. One that the server does not know is no reason to refuse. */
export async function startSession(
  { store, clock }: Dependencies,
  known: StoredUser,
  timeZone?: string | null,
): Promise<SignInReply> {
  const user =
    timeZone && isTimeZone(timeZone)
      ? await store.transact(known.id, (account) => account.updateUser({ timeZone }))
      : known;
  const sessionToken = newToken();
  await store.sessions.add(hashSecret(sessionToken), user.id, clock.now());
  return { sessionToken, user: presentUser(user, clock.now()) };
}

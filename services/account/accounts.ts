import { createQueue } from "@/database/queue";
import type { SignInReply } from "@/records/api";
import { createApiClient, isApiError, type ApiError } from "../apiClient";
import { createObservable, type Observable } from "../observable";
import { heldPhotos } from "../photos/heldPhotos";
import type { DeviceServices, SecretStore } from "../ports";
import { databaseName, openSession, type Credentials, type Session } from "./session";

const CREDENTIALS_KEY = "session";
const SIGN_OUT_TIMEOUT_MS = 5000;

export type SignOutReason = "expired" | "deleted" | null;

export type AccountState =
  | { status: "loading" | "openElsewhere" | "failed"; session?: never }
  | { status: "signedOut"; reason: SignOutReason; session?: never }
  | { status: "firstSync" | "ready"; session: Session };

/** Who is signed in on this phone. The app and its background task share one. */
export interface Accounts {
  state: Observable<AccountState>;
  /** Opens the session that the keychain names, unless one is open. Null when there is none, or it cannot open. */
  restore(): Promise<Session | null>;
  signIn(reply: SignInReply): Promise<void>;
  /** The account's records stay on this phone, so unsent ones go out at its next sign-in. */
  signOut(): Promise<void>;
  /** On the server and then on this phone. Other phones follow at their next sync. */
  deleteAccount(): Promise<void>;
}

export const readCredentials = async (secrets: SecretStore) =>
  JSON.parse((await secrets.get(CREDENTIALS_KEY)) ?? "null") as Credentials | null;

export function createAccounts(device: DeviceServices): Accounts {
  const state = createObservable<AccountState>({ status: "loading" });
  const inTurn = createQueue();

  function enter(session: Session | null) {
    if (!session) return state.set({ status: "signedOut", reason: null });
    state.set({ status: session.sync.status.get().syncedAt ? "ready" : "firstSync", session });
    session.sync.status.subscribe(({ syncedAt }) => {
      const current = state.get();
      if (syncedAt && current.session === session && current.status !== "ready")
        state.set({ status: "ready", session });
    });
  }

  async function leave(session: Session, reason: SignOutReason) {
    state.set({ status: "signedOut", reason });
    const doomedPhotos = reason === "deleted" ? await heldPhotos(session.logbook.db) : [];
    for (const { id } of doomedPhotos) await device.photoFiles.remove(id);
    await session.close();
    if (reason === "deleted") await device.deleteDatabase(databaseName(session.user.get().id));
    await device.secrets.remove(CREDENTIALS_KEY);
    for (const { id } of await device.push.scheduled()) await device.push.cancel(id);
  }

  const withSession = (job: (session: Session) => Promise<void>) =>
    inTurn(async () => {
      const { session } = state.get();
      if (session) await job(session);
    });

  const onUnauthorized = (refused: Session, { code }: ApiError) =>
    withSession(async (session) => {
      if (session === refused) await leave(session, code === "account_deleted" ? "deleted" : "expired");
    }).catch(device.reportError);

  return {
    state,

    restore: () =>
      inTurn(async () => {
        try {
          if (!state.get().session && state.get().status !== "signedOut") {
            const credentials = await readCredentials(device.secrets);
            enter(credentials && (await openSession(device, credentials, { onUnauthorized })));
          }
        } catch (error) {
          // A browser lets one tab at a time hold the database.
          const isOpenElsewhere = String(error).includes("NoModificationAllowedError");
          if (!isOpenElsewhere) device.reportError(error);
          state.set({ status: isOpenElsewhere ? "openElsewhere" : "failed" });
        }
        return state.get().session ?? null;
      }),

    signIn: ({ sessionToken, user }) =>
      inTurn(async () => {
        const previous = state.get().session;
        if (previous) await leave(previous, null);
        const credentials = { userId: user.id, sessionToken };
        await device.secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
        enter(await openSession(device, credentials, { freshUser: user, onUnauthorized }));
      }),

    signOut: () =>
      withSession(async (session) => {
        const api = createApiClient(device.apiUrl, {
          sessionToken: (await readCredentials(device.secrets))?.sessionToken,
        });
        await leave(session, null);
        // Offline the server cannot be told, but the only copy of the token is gone.
        await api.post("/auth/sign-out", undefined, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
      }),

    deleteAccount: () =>
      withSession(async (session) => {
        await session.api.delete("/account").catch((error: unknown) => {
          if (!isApiError(error, "account_deleted")) throw error;
        });
        await leave(session, "deleted");
      }),
  };
}

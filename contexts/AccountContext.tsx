import { createContext, use, useEffect, useMemo, useSyncExternalStore, type ReactNode } from "react";
import { AppState } from "react-native";
import { MINUTE_MS, type Units } from "@/engine";
import { tierAt, type Tier, type User } from "@/records/tiers";
import type { Accounts, AccountState } from "@/services/account/accounts";
import type { Session } from "@/services/account/session";
import type { Observable } from "@/services/observable";
import { startAutoSync } from "@/services/sync/autoSync";
import { useDevice } from "./DeviceContext";
import { useLogbookRefresh } from "./logbookQueries";
import { useLastPresent } from "./useLastPresent";

interface Account extends Pick<Session, "logbook" | "api" | "sync" | "changes" | "setUnits"> {
  user: User;
  /** As of now, so a trial also ends offline. */
  tier: Tier;
  units: Units;
}

const AccountContext = createContext<{ accounts: Accounts; state: AccountState; account: Account | null } | null>(null);

const NOBODY: Observable<User | null> = { get: () => null, subscribe: () => () => {} };

function useAutoSync(session: Session | undefined) {
  const device = useDevice();
  useEffect(() => {
    if (!session) return;
    const autoSync = startAutoSync(session, device);
    const appState = AppState.addEventListener("change", (state) => state === "active" && autoSync.wake());
    return () => {
      autoSync.stop();
      appState.remove();
    };
  }, [session, device]);
}

function asTimePasses(check: () => void) {
  const timer = setInterval(check, MINUTE_MS);
  const appState = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** Restores the session, keeps it in sync, and keeps the screens' queries fresh. Needs a query client above it. */
export function AccountProvider({ accounts, children }: { accounts: Accounts; children: ReactNode }) {
  const { clock } = useDevice();
  const state = useSyncExternalStore(accounts.state.subscribe, accounts.state.get);
  const { subscribe, get } = state.session?.user ?? NOBODY;
  const user = useSyncExternalStore(subscribe, get);
  const tier = useSyncExternalStore(asTimePasses, () => user && tierAt(user, clock.now()));

  useEffect(() => void accounts.restore(), [accounts]);
  useAutoSync(state.session);
  useLogbookRefresh(state.session);

  const value = useMemo(() => {
    const account = state.session && user && tier ? { ...state.session, user, tier, units: user.units } : null;
    return { accounts, state, account };
  }, [accounts, state, user, tier]);
  return <AccountContext value={value}>{children}</AccountContext>;
}

function useAccountContext() {
  const value = use(AccountContext);
  if (!value) throw new Error("This needs an AccountProvider above it");
  return value;
}

/** Signing in and out. */
export const useAccounts = () => useAccountContext().accounts;

export const useAccountState = () => useAccountContext().state;

/** The signed-in account, for every screen past Welcome. */
export const useAccount = (): Account => useLastPresent(useAccountContext().account, "useAccount needs a sign-in");

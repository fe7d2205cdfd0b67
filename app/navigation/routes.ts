import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PoolPart } from "@/services/pools/poolForm";

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Coach: undefined;
  Pools: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  /** `token` comes from a sign-in link. */
  Welcome: { token?: string } | undefined;
  FirstSync: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditPool: { poolId: string; part?: PoolPart };
  EnterNumbers: { testId?: string } | undefined;
  Plan: undefined;
  Rescue: undefined;
  Entry: { entryId?: string; kind?: "note" | "chore" | "chemical" | "drain" } | undefined;
  Checklist: undefined;
  Calculators: undefined;
  Calculator: { kind: "volume" | "dose" | "effects" | "drain" | "cell" | "saturation" };
  Photo: undefined;
  WeeklyReport: undefined;
  FirstAid: undefined;
  Upgrade: undefined;
  Reminders: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

// Types `useNavigation()` everywhere, so that components navigate without importing app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackRoutes {}
  }
}

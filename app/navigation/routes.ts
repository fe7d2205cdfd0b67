import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReadingKey } from "@/engine";
import type { CalculatorKind } from "@/components/calculators/catalog";
import type { EntryKind, EntryStart } from "@/services/entries/entryForm";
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
  EnterNumbers: { testId?: string; startAt?: ReadingKey } | undefined;
  Plan: undefined;
  Rescue: undefined;
  /** `start` fills in a new entry. */
  Entry: { entryId?: string; kind?: EntryKind; start?: EntryStart } | undefined;
  Checklist: undefined;
  Calculators: undefined;
  Calculator: { kind: CalculatorKind };
  Photo: undefined;
  WeeklyReport: undefined;
  FirstAid: { emergency?: string } | undefined;
  Upgrade: undefined;
  Reminders: undefined;
  EditReminder: { reminderId: string } | undefined;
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

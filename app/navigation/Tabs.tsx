import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/components/kit";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { useRefusalToasts } from "@/hooks/useSync";
import { CoachScreen } from "../tabs/CoachScreen";
import { HistoryScreen } from "../tabs/HistoryScreen";
import { PoolsScreen } from "../tabs/PoolsScreen";
import { SettingsScreen } from "../tabs/SettingsScreen";
import { TodayScreen } from "../tabs/TodayScreen";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Today: "water",
  History: "stats-chart",
  Coach: "chatbubble-ellipses",
  Pools: "help-buoy",
  Settings: "settings",
} as const;

export function Tabs() {
  useNotificationTaps();
  useRefusalToasts();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} icons={ICONS} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Pools" component={PoolsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

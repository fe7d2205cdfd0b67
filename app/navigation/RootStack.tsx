import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { CalculatorScreen } from "../CalculatorScreen";
import { CalculatorsScreen } from "../CalculatorsScreen";
import { ChecklistScreen } from "../ChecklistScreen";
import { DeleteAccountScreen } from "../DeleteAccountScreen";
import { EditPoolScreen } from "../EditPoolScreen";
import { EditReminderScreen } from "../EditReminderScreen";
import { EnterNumbersScreen } from "../EnterNumbersScreen";
import { EntryScreen } from "../EntryScreen";
import { FirstAidScreen } from "../FirstAidScreen";
import { FirstSyncScreen } from "../FirstSyncScreen";
import { PhotoScreen } from "../PhotoScreen";
import { PlanScreen } from "../PlanScreen";
import { PrivacyScreen } from "../PrivacyScreen";
import { RemindersScreen } from "../RemindersScreen";
import { RescueScreen } from "../RescueScreen";
import { SetupScreen } from "../SetupScreen";
import { UpgradeScreen } from "../UpgradeScreen";
import { WeeklyReportScreen } from "../WeeklyReportScreen";
import { WelcomeScreen } from "../WelcomeScreen";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

/** The screens that exist at each stage. The first is the one that opens. */
const SCREENS = {
  signedOut: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  firstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  noPool: (
    <>
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
  ready: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="EnterNumbers" component={EnterNumbersScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Rescue" component={RescueScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="Calculators" component={CalculatorsScreen} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
      <Stack.Screen name="FirstAid" component={FirstAidScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="EditPool" component={EditPoolScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="EditReminder" component={EditReminderScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};

/** Leaving a stage closes all of its screens. */
export function RootStack({ stage }: { stage: keyof typeof SCREENS }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={stage}>{SCREENS[stage]}</Stack.Group>
    </Stack.Navigator>
  );
}

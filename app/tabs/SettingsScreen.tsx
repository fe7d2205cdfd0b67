import { useNavigation } from "@react-navigation/native";
import { ExportRow } from "@/components/account/ExportRow";
import { SignOutRow } from "@/components/account/SignOutRow";
import { SyncRow } from "@/components/account/SyncRow";
import { Heading, Row, RowGroup, Screen, SectionLabel } from "@/components/kit";
import { AppearanceRow } from "@/components/settings/AppearanceRow";
import { SubscriptionCard } from "@/components/settings/SubscriptionCard";
import { UnitsRow } from "@/components/settings/UnitsRow";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { useNotifications } from "@/hooks/useReminders";

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { user } = useAccount();
  const { SettingsExtra } = useDevice();
  const { state } = useNotifications();
  const reminders = state && (state === "on" ? "On" : "In app only");

  return (
    <Screen>
      <Heading kicker={user.email ?? "Signed in"} title="Settings" />
      <SubscriptionCard />
      <SectionLabel>Preferences</SectionLabel>
      <RowGroup>
        <UnitsRow />
        <Row
          compact
          icon="notifications-outline"
          title="Reminders"
          value={reminders}
          onPress={() => navigate("Reminders")}
        />
        <AppearanceRow />
      </RowGroup>
      <SectionLabel>Your data</SectionLabel>
      <RowGroup>
        <SyncRow />
        <ExportRow />
        <Row compact icon="lock-closed-outline" title="Privacy" onPress={() => navigate("Privacy")} />
        <SignOutRow />
        <Row compact danger icon="trash-outline" title="Delete account" onPress={() => navigate("DeleteAccount")} />
      </RowGroup>
      {SettingsExtra && <SettingsExtra />}
    </Screen>
  );
}

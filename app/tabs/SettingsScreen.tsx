import { Text } from "react-native";

export function SettingsScreen() {
  return <Text role="heading">Settings</Text>;
}

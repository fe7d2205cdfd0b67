import { Text } from "react-native";

export function RemindersScreen() {
  return <Text role="heading">Reminders</Text>;
}

import { Text } from "react-native";

export function ChecklistScreen() {
  return <Text role="heading">Checklist</Text>;
}

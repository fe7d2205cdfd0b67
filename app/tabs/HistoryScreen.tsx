import { Text } from "react-native";

export function HistoryScreen() {
  return <Text role="heading">History</Text>;
}

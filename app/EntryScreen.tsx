import { Text } from "react-native";

export function EntryScreen() {
  return <Text role="heading">Entry</Text>;
}

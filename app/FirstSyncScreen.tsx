import { Text } from "react-native";

export function FirstSyncScreen() {
  return <Text role="heading">FirstSync</Text>;
}

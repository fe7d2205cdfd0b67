import { Text } from "react-native";

export function SetupScreen() {
  return <Text role="heading">Setup</Text>;
}

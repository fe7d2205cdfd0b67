import { Text } from "react-native";

export function PrivacyScreen() {
  return <Text role="heading">Privacy</Text>;
}

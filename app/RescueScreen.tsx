import { Text } from "react-native";

export function RescueScreen() {
  return <Text role="heading">Rescue</Text>;
}

import { Text } from "react-native";

export function CoachScreen() {
  return <Text role="heading">Coach</Text>;
}

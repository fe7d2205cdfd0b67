import { Text } from "react-native";

export function PlanScreen() {
  return <Text role="heading">Plan</Text>;
}

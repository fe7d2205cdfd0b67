import { Text } from "react-native";

export function CalculatorsScreen() {
  return <Text role="heading">Calculators</Text>;
}

import { Text } from "react-native";

export function CalculatorScreen() {
  return <Text role="heading">Calculator</Text>;
}

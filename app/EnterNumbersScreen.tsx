import { Text } from "react-native";

export function EnterNumbersScreen() {
  return <Text role="heading">EnterNumbers</Text>;
}

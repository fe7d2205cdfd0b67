import { Text } from "react-native";

export function EditPoolScreen() {
  return <Text role="heading">EditPool</Text>;
}

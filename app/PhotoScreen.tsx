import { Text } from "react-native";

export function PhotoScreen() {
  return <Text role="heading">Photo</Text>;
}

import { Text } from "react-native";

export function FirstAidScreen() {
  return <Text role="heading">FirstAid</Text>;
}

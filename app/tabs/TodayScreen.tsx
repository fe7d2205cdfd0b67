import { Text } from "react-native";

export function TodayScreen() {
  return <Text role="heading">Today</Text>;
}

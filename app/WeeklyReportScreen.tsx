import { Text } from "react-native";

export function WeeklyReportScreen() {
  return <Text role="heading">WeeklyReport</Text>;
}

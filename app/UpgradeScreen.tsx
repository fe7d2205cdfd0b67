import { Text } from "react-native";

export function UpgradeScreen() {
  return <Text role="heading">Upgrade</Text>;
}

import { Text } from "react-native";

export function PoolsScreen() {
  return <Text role="heading">Pools</Text>;
}

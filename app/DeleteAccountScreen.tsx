import { Text } from "react-native";

export function DeleteAccountScreen() {
  return <Text role="heading">DeleteAccount</Text>;
}

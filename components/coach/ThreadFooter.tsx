import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, Icon, Inline, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";

/** The privacy promise, and first aid, which needs neither a connection nor a message. */
export function ThreadFooter() {
  const navigation = useNavigation();
  return (
    <Inline style={styles.footer}>
      <Inline gap="xs" grow>
        <Icon name="lock-closed" size={14} tone="muted" />
        <Text variant="hint">Never sent to outside AI companies</Text>
      </Inline>
      <Button label="First aid" icon="medkit" variant="link" onPress={() => navigation.navigate("FirstAid")} />
    </Inline>
  );
}

const styles = StyleSheet.create({ footer: { marginVertical: -SPACE.sm, paddingLeft: SPACE.xs } });

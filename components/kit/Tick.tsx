import { View } from "react-native";
import { RADIUS, SIZE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { Icon } from "./Icon";

/** The picture of a checkbox. The row around it is the control. */
export function Tick({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>{checked && <Icon name="checkmark" tone="onAccent" />}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.outline,
    borderColor: colors.edge,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

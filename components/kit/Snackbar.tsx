import { View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import type { ToastMessage } from "@/contexts/FeedbackContext";
import { themedStyles } from "@/hooks/themedStyles";
import { useTabBarLift } from "@/hooks/useBottomClearance";
import { COLUMN } from "./column";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export function Snackbar({ toast, onDone }: { toast: ToastMessage; onDone: () => void }) {
  const { message, action, failed } = toast;
  const styles = useStyles();
  const lift = useTabBarLift();

  const act = () => {
    onDone();
    action?.onPress();
  };

  return (
    <View role={failed ? "alert" : "status"} style={[styles.anchor, { bottom: lift + SIZE.tabBar + SPACE.md }]}>
      <Inline style={styles.bar}>
        <Inline grow style={styles.words}>
          {failed && <Icon name="warning" tone="onInk" />}
          <Text variant="kicker" tone="onInk">
            {message}
          </Text>
        </Inline>
        {action && (
          <Tappable onPress={act} style={styles.action}>
            <Text variant="strong" tone="onInk" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Inline>
    </View>
  );
}

// Only the action takes taps, so a passing message never blocks what is under it.
const useStyles = themedStyles((colors) => ({
  anchor: { ...COLUMN, position: "absolute", paddingHorizontal: SPACE.lg, pointerEvents: "box-none" },
  bar: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.ink,
    boxShadow: `0 8px 20px ${colors.shadow}`,
    pointerEvents: "box-none",
  },
  words: { paddingVertical: SPACE.lg, pointerEvents: "none" },
  action: { alignItems: "center", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
}));

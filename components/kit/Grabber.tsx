import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { withTiming, type SharedValue } from "react-native-reanimated";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";

interface GrabberProps {
  /** How far the sheet is pulled down. */
  drop: SharedValue<number>;
  onDismiss: () => void;
}

const DISMISSING_DROP = 80;

/** The handle by which a sheet is pulled shut. */
export function Grabber({ drop, onDismiss }: GrabberProps) {
  const styles = useStyles();
  const pull = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // It springs back either way, since a sheet with typed text may ask first and stay open.
      drop.set(withTiming(0));
      if (translationY > DISMISSING_DROP) onDismiss();
    });

  return (
    // On Android, a modal is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.strip}>
      <GestureDetector gesture={pull}>
        <View style={styles.grip}>
          <View style={styles.bar} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { marginTop: -SPACE.xl, marginBottom: -SPACE.md },
  grip: { alignItems: "center", paddingVertical: SPACE.md },
  bar: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.line },
}));

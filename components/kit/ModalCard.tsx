import type { PropsWithChildren } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "@/constants/layout";
import { OnCard, OnHero } from "@/contexts/ThemeContext";
import { themedStyles } from "@/hooks/themedStyles";
import { useTabBarLift } from "@/hooks/useBottomClearance";
import { COLUMN } from "./column";
import { Grabber } from "./Grabber";
import { ToastInModal } from "./ToastProvider";

export interface ModalCardProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

type Props = ModalCardProps & { isSheet?: boolean };

/**
 * A card at the foot of a dimmed screen, shared by sheets and dialogs.
 * Only the modal's own animation is used, since layout animations inside a modal lose taps on Android.
 */
export function ModalCard({ visible, title, ...card }: Props) {
  const reducedMotion = useReducedMotion();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={card.onClose}
      animationType={reducedMotion ? "none" : "fade"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <OnHero value={false}>
        <OnCard value>
          <CardOverScrim {...card} />
        </OnCard>
      </OnHero>
    </Modal>
  );
}

function CardOverScrim({ onClose, isSheet, children }: Omit<Props, "visible" | "title">) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const lift = useTabBarLift();
  const drop = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.margins, { paddingTop: top + SPACE.xxl, paddingBottom: lift }]}>
        <Animated.View style={[styles.card, dragged]} onAccessibilityEscape={onClose}>
          {isSheet && <Grabber drop={drop} onDismiss={onClose} />}
          {children}
        </Animated.View>
      </View>
      {isSheet && <ToastInModal />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  margins: { ...COLUMN, flexShrink: 1, paddingHorizontal: SPACE.sm, pointerEvents: "box-none" },
  card: {
    flexShrink: 1,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

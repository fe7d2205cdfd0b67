import { createContext, useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { themedStyles } from "@/hooks/themedStyles";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { COLUMN } from "./column";
import { Dock } from "./Dock";
import { Glow } from "./Glow";

interface BodyProps extends PropsWithChildren {
  /** The main action, pinned above the home bar, the tab bar or the keyboard. */
  dock?: ReactNode;
}

interface ScreenProps extends BodyProps {
  /** Stays put while the rest scrolls. */
  header?: ReactNode;
  /** False for a screen with a list of its own, which pads its end by `useBottomClearance()`. */
  scroll?: boolean;
}

/** Room under a focused field for its error or hint. */
const NOTE_ROOM = 72;

/** Brings a height in the screen's content back into view, if it was scrolled past. */
export const ScrollBackTo = createContext<((y: number) => void) | null>(null);

export function Screen({ header, scroll = true, ...body }: ScreenProps) {
  const styles = useStyles();
  const { colors, glowOpacity } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: Math.max(top + SPACE.xs, SPACE.lg), paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <Glow color={colors.accent} opacity={glowOpacity} />
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      {scroll ? <ScrollingBody {...body} /> : <FixedBody {...body} />}
    </View>
  );
}

function ScrollingBody({ dock, children }: BodyProps) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const [scrolled, setScrolled] = useState(false);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const offset = useRef(0);
  const animated = !useReducedMotion();
  const scrollBackTo = useCallback(
    (y: number) => {
      if (y >= offset.current) return;
      offset.current = y;
      scroller.current?.scrollTo({ y, animated });
    },
    [animated],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        style={[styles.scroller, scrolled && styles.underHairline]}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setScrolled(offset.current > 0);
        }}
        bottomOffset={NOTE_ROOM + (dock ? SIZE.control + 2 * SPACE.md : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, { paddingBottom: dock ? SPACE.xs : clearance }]}
      >
        <ScrollBackTo value={scrollBackTo}>{children}</ScrollBackTo>
      </KeyboardAwareScrollView>
      {dock && (
        <KeyboardStickyView offset={{ opened: clearance - SPACE.md }}>
          <Dock>{dock}</Dock>
        </KeyboardStickyView>
      )}
    </>
  );
}

function FixedBody({ dock, children }: BodyProps) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView style={styles.fill} behavior="padding" keyboardVerticalOffset={SPACE.md - clearance}>
      <View style={[styles.column, styles.fill]}>{children}</View>
      {dock && <Dock>{dock}</Dock>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { ...COLUMN, paddingHorizontal: SPACE.lg, gap: SPACE.md },
  header: { paddingBottom: SPACE.md },
  scroller: { flex: 1, marginTop: -1, borderTopWidth: 1, borderTopColor: "transparent" },
  underHairline: { borderTopColor: colors.line },
  content: { flexGrow: 1 },
}));

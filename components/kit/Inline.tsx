import { StyleSheet } from "react-native";
import { Stack, type StackProps } from "./Stack";

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

/** Children side by side. */
export function Inline({ wrap, spread, style, ...rest }: InlineProps) {
  return <Stack style={[styles.line, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});

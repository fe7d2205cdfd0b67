import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { OnCard } from "@/contexts/ThemeContext";
import { themedStyles } from "@/hooks/themedStyles";
import { ring } from "./ring";

export interface PanelProps extends ViewProps {
  selected?: boolean;
}

export function Panel({ selected, style, ...rest }: PanelProps) {
  const styles = useStyles();
  return (
    <OnCard value>
      <View style={[styles.panel, selected && styles.selected, style]} {...rest} />
    </OnCard>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: ring(colors.link),
}));

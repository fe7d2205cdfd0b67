import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { OnCard } from "@/contexts/ThemeContext";
import { themedStyles } from "@/hooks/themedStyles";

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
  // An inner ring thickens the border without moving the content.
  selected: { borderColor: colors.link, boxShadow: `inset 0 0 0 1px ${colors.link}` },
}));

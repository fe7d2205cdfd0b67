import { ActivityIndicator, StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useButtonLook, type ButtonVariant } from "./buttonLooks";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

export interface ButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  small?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  /** Shows a spinner and ignores presses, so that nothing is saved twice. */
  busy?: boolean;
  disabled?: boolean;
  /** Fills the rest of a row. */
  grow?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = "accent", small, icon, iconAfter, busy, disabled, grow, style, ...rest } = props;
  const { colors } = useTheme();
  const { tone, pill } = useButtonLook(variant, disabled);
  const size = variant === "link" ? "link" : small ? "small" : "full";
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[pill, styles[size], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant={size === "full" ? "button" : "strong"} tone={tone} center>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} tone={tone} size={size === "full" ? 20 : 16} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  full: { minHeight: SIZE.control, gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs },
  small: { gap: 6, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  link: { gap: 6, paddingHorizontal: SPACE.xs },
  grow: { flex: 1 },
});

import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { useFieldStyles } from "./fieldStyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const KEYPADS = {
  text: {},
  decimal: { inputMode: "decimal", autoCorrect: false },
  whole: { inputMode: "numeric", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoComplete: "email", autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  unit?: string;
  icon?: IconName;
  keypad?: keyof typeof KEYPADS;
  /** For the one number that a screen is about. */
  large?: boolean;
  /** A control inside the field's right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, grow, unit, icon, keypad = "text", large, trailing, style, ...input } = props;
  const field = useFieldStyles();
  const { colors, mode } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow }}>
      <View
        style={[
          field.box,
          styles.box,
          icon && styles.inset,
          input.editable === false && field.quiet,
          focused && field.focus,
          !!error && field.error,
        ]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.muted}
          selectionColor={colors.link}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={2}
          {...KEYPADS[keypad]}
          {...input}
          style={[
            field.input,
            styles.input,
            !icon && styles.inset,
            large && styles.large,
            input.multiline && styles.paragraph,
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {!!unit && (
          <Text variant="hint" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  // On the input itself where possible, so that a tap there focuses it.
  inset: { paddingLeft: SPACE.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2 * SIZE.outline,
    fontFamily: TYPE.chat.fontFamily,
    fontSize: TYPE.button.fontSize,
  },
  large: { minHeight: SIZE.row, fontFamily: TYPE.title.fontFamily, fontSize: TYPE.title.fontSize },
  paragraph: { minHeight: 2 * SIZE.control, paddingVertical: 14, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
});

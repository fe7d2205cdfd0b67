import { useState } from "react";
import { useController } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { useFieldStyles } from "@/components/kit";
import { FONTS, READING_TRACKING } from "@/constants/typography";
import { useAccount } from "@/contexts/AccountContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useTheme } from "@/contexts/ThemeContext";
import { readingLabel, readingUnit, type ReadingKey } from "@/engine";
import type { TestControl } from "@/hooks/useTestForm";
import type { FieldFacts } from "@/services/waterTests/readingFields";

export interface ReadingFieldProps {
  control: TestControl;
  facts: FieldFacts;
  autoFocus: boolean;
  /** The field that was focused last. It outlasts the focus, which a tap on "Same" takes away. */
  active: boolean;
  onActivate: (reading: ReadingKey) => void;
}

/** What the large and the small reading field share: the input's props, the look of its box, and its error. */
export function useReadingField(
  { control, facts: { reading, earlier }, autoFocus, active, onActivate }: ReadingFieldProps,
  fontSize: number,
) {
  const styles = useFieldStyles();
  const { colors, mode } = useTheme();
  const { units } = useAccount();
  const { editable } = useCurrentPool();
  const [focused, setFocused] = useState(false);
  const rules = reading === "fc" ? { deps: "cc" as const } : undefined;
  const { field, fieldState, formState } = useController({ control, name: reading, rules });

  // "8" is no temperature, but it is how 82 begins.
  const unfinished = focused && !formState.isSubmitted && (reading === "tempC" || field.value.length < 2);
  const error = unfinished ? undefined : fieldState.error?.message;
  const hint = field.value === "" ? earlier : null;
  const unit = readingUnit(reading, units);

  const input = {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onFocus() {
      setFocused(true);
      onActivate(reading);
    },
    onBlur() {
      setFocused(false);
      field.onBlur();
    },
    editable,
    autoFocus: autoFocus && editable,
    placeholder: hint?.shown,
    placeholderTextColor: colors.muted,
    "aria-label": readingLabel(reading),
    "aria-invalid": !!error,
    accessibilityHint: error ?? unit,
    inputMode: "decimal",
    autoCorrect: false,
    selectionColor: colors.link,
    keyboardAppearance: mode,
    maxFontSizeMultiplier: 1.2,
    style: [styles.input, { fontFamily: FONTS.display, fontSize, letterSpacing: fontSize * READING_TRACKING }],
  } satisfies TextInputProps & Record<string, unknown>;

  return {
    input,
    box: [styles.box, hint && !focused && styles.quiet, focused && styles.focus, !!error && styles.error],
    unit,
    hint,
    error,
    /** Takes the earlier value as today's. */
    keep: active && hint?.kept ? () => field.onChange(hint.kept) : undefined,
  };
}

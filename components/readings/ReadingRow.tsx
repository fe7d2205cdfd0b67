import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Button, Inline, Text } from "@/components/kit";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/typography";
import { READINGS } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { FieldCaption } from "./FieldCaption";
import { FieldName } from "./FieldName";
import { useReadingField, type ReadingFieldProps } from "./useReadingField";

interface ReadingRowProps extends ReadingFieldProps {
  /** In place of the reading's own. */
  label?: string;
  /** Draws the name above the caption, in place of the plain one. */
  renderName?: (caption: ReactNode) => ReactNode;
}

export function ReadingRow({ label, renderName, ...props }: ReadingRowProps) {
  const { facts } = props;
  const { input, box, unit, hint, error, keep } = useReadingField(props, TYPE.heading.fontSize);
  const cramped = useIsCramped();
  const caption = <FieldCaption facts={facts} error={error} />;
  return (
    <Inline style={styles.row}>
      <View style={cramped ? styles.stacked : styles.sideBySide}>
        <View style={!cramped && styles.name}>
          {renderName?.(caption) ?? (
            <>
              <FieldName {...READINGS[facts.reading]} />
              {caption}
            </>
          )}
        </View>
        {keep && <Button label="Same" variant="link" onPress={keep} />}
      </View>
      <View style={[box, styles.box]}>
        <TextInput
          {...input}
          aria-label={label ?? input["aria-label"]}
          style={[input.style, styles.input, unit !== "ppm" && styles.beforeDegrees, hint && styles.aboveAge]}
        />
        <View style={styles.words}>
          <Text variant="hint" maxFontSizeMultiplier={1}>
            {unit}
          </Text>
          {hint && (
            <Text variant="hint" maxFontSizeMultiplier={1.1}>
              {hint.age}
            </Text>
          )}
        </View>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 76, paddingVertical: SPACE.sm },
  sideBySide: { flex: 1, flexDirection: "row", alignItems: "center" },
  stacked: { flex: 1, alignItems: "flex-start" },
  name: { flex: 1 },
  box: { width: 116, justifyContent: "center", borderRadius: RADIUS.smallField },
  input: {
    width: "100%",
    height: SIZE.control - 2 * SIZE.outline,
    paddingRight: 42,
    paddingVertical: 0,
    textAlign: "right",
  },
  beforeDegrees: { paddingRight: 30 },
  aboveAge: { paddingBottom: 18 },
  words: { position: "absolute", right: 10, alignItems: "flex-end", paddingTop: 5, pointerEvents: "none" },
});

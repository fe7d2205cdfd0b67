import { StyleSheet, TextInput, View } from "react-native";
import { Button, Panel, Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/typography";
import { READINGS } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { FieldCaption } from "./FieldCaption";
import { FieldName } from "./FieldName";
import { RangeBar } from "./RangeBar";
import { useReadingField, type ReadingFieldProps } from "./useReadingField";

/** The sanitizer or pH, which nearly every test has. */
export function MainReading({ showsEarlier, ...props }: ReadingFieldProps & { showsEarlier: boolean }) {
  const { facts } = props;
  const { earlier } = facts;
  const cramped = useIsCramped();
  const { input, box, unit, error, keep } = useReadingField(props, TYPE[cramped ? "title" : "figure"].fontSize);
  const besideSame = keep && { fontSize: TYPE[cramped ? "heading" : "title"].fontSize };
  return (
    <Panel style={styles.card}>
      <Stack gap="none">
        <FieldName {...READINGS[facts.reading]} {...(cramped && { name: READINGS[facts.reading].shortName })} />
        {showsEarlier && (
          <Text variant="hint" numberOfLines={1}>
            {earlier ? `${cramped ? "" : "Was "}${earlier.shown}, ${earlier.age}` : "Not tested yet"}
          </Text>
        )}
      </Stack>
      <View style={[box, styles.box]}>
        <TextInput {...input} style={[input.style, styles.input, besideSame]} />
        <View style={[styles.end, !keep && styles.untouchable]}>
          {keep ? <Button label="Same" variant="link" onPress={keep} /> : <Text variant="hint">{unit}</Text>}
        </View>
      </View>
      <RangeBar {...facts} />
      <FieldCaption facts={facts} error={error} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACE.sm, padding: SPACE.md, paddingVertical: 14 },
  box: { justifyContent: "center" },
  input: { width: "100%", height: 61, paddingHorizontal: SPACE.md },
  end: { position: "absolute", right: 6, minWidth: 34 },
  untouchable: { pointerEvents: "none" },
});

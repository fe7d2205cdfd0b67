import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormField, Inline } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { readingUnit, type ReadingKey } from "@/engine";

interface NumberField {
  name: string;
  label: string;
  unit?: string;
  hint?: string;
  placeholder?: string;
}

/** The `from` and `to` of a reading. */
export const levelFields = (reading: ReadingKey): NumberField[] => [
  { name: "from", label: "Level now", unit: readingUnit(reading, "metric") },
  { name: "to", label: "Target", unit: readingUnit(reading, "metric") },
];

/** Numbers of the form that a FormProvider hands down, two to a line. */
export function NumberFields({ fields }: { fields: NumberField[] }) {
  const { control } = useFormContext();
  return (
    <Inline wrap style={styles.grid}>
      {fields.map((field) => (
        <View key={field.name} style={styles.cell}>
          <FormField control={control} keypad="decimal" selectTextOnFocus {...field} />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start", rowGap: SPACE.md },
  cell: { flexGrow: 1, flexBasis: "40%" },
});

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Inline, RowGroup, Text } from "@/components/kit";
import type { ReadingKey } from "@/engine";
import type { TestControl } from "@/hooks/useTestForm";
import { fieldFacts } from "@/services/readingFields";
import { fieldsFor, readingsSoFar } from "@/services/testForm";
import type { TestEntry } from "@/services/tests";
import { CombinedChlorineRow } from "./CombinedChlorineRow";
import { MainReading } from "./MainReading";
import { ReadingRow } from "./ReadingRow";

const MAIN_READINGS = 2;

export function ReadingFields({ control, entry }: { control: TestControl; entry: TestEntry }) {
  const { pool, units } = entry.situation;
  const [active, setActive] = useState<ReadingKey | null>(null);
  const typed = useWatch({ control, compute: (values) => readingsSoFar(values, units) });
  const fields = fieldsFor(pool, entry.test).map((reading) => ({
    control,
    facts: fieldFacts(reading, entry, typed),
    active: reading === active,
    onActivate: setActive,
  }));

  return (
    <>
      <Inline style={styles.pair}>
        {fields.slice(0, MAIN_READINGS).map((field, index) => (
          <MainReading key={field.facts.reading} {...field} autoFocus={index === 0 && !entry.test} />
        ))}
      </Inline>
      <RowGroup>
        {fields.slice(MAIN_READINGS).map((field) => {
          const Field = field.facts.reading === "cc" ? CombinedChlorineRow : ReadingRow;
          return <Field key={field.facts.reading} {...field} />;
        })}
      </RowGroup>
      {fields.some(({ facts }) => facts.earlier) && (
        <Text variant="hint" center>
          Gray numbers are from earlier tests, and aren’t saved again. Tap one to replace or keep it.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "stretch" } });

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Inline, RowGroup, Text } from "@/components/kit";
import type { ReadingKey } from "@/engine";
import type { TestControl } from "@/hooks/useTestForm";
import type { TestEntry } from "@/services/waterTests/changes";
import { fieldFacts } from "@/services/waterTests/readingFields";
import { fieldsFor, readingsSoFar } from "@/services/waterTests/testForm";
import { CombinedChlorineRow } from "./CombinedChlorineRow";
import { MainReading } from "./MainReading";
import { ReadingRow } from "./ReadingRow";

const MAIN_READINGS = 2;

interface ReadingFieldsProps {
  control: TestControl;
  entry: TestEntry;
  /** The field that a new test starts in, if not the first. */
  startAt?: ReadingKey;
}

export function ReadingFields({ control, entry, startAt }: ReadingFieldsProps) {
  const { pool, units } = entry.situation;
  const [active, setActive] = useState<ReadingKey | null>(null);
  const typed = useWatch({ control, compute: (values) => readingsSoFar(values, units) });
  const fields = fieldsFor(pool, entry.test).map((reading, index) => ({
    control,
    facts: fieldFacts(reading, entry, typed),
    autoFocus: !entry.test && (startAt ? reading === startAt : index === 0),
    active: reading === active,
    onActivate: setActive,
  }));
  const main = fields.slice(0, MAIN_READINGS);

  return (
    <>
      <Inline style={styles.pair}>
        {main.map((field) => (
          <MainReading key={field.facts.reading} {...field} showsEarlier={main.some(({ facts }) => facts.earlier)} />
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
          Gray numbers are from earlier tests, and aren’t saved again. Tap to replace.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "stretch" } });

import { Fragment, useState, type ReactNode } from "react";
import { ChoiceGroup } from "@/components/kit";
import { READINGS, type ReadingKey } from "@/engine";

interface ReadingChoiceProps<Reading> {
  readings: Reading[];
  children: (reading: Reading) => ReactNode;
}

/** Chips for some readings, over a form that starts afresh for each. */
export function ReadingChoice<Reading extends ReadingKey>({ readings, children }: ReadingChoiceProps<Reading>) {
  const [reading, setReading] = useState(readings[0]);
  const options = readings.map((value) => ({ value, label: READINGS[value].shortName }));
  return (
    <>
      <ChoiceGroup label="Reading" hideLabel layout="scroll" options={options} value={reading} onChange={setReading} />
      <Fragment key={reading}>{reading && children(reading)}</Fragment>
    </>
  );
}

import { Text } from "@/components/kit";
import type { ReadingFacts } from "@/engine";

export function FieldName({ name, abbreviation }: Pick<ReadingFacts, "name" | "abbreviation">) {
  return (
    <Text variant="label">
      {name}
      {!!abbreviation && <Text variant="hint"> {abbreviation}</Text>}
    </Text>
  );
}

import { useController } from "react-hook-form";
import { Tappable, Text } from "@/components/kit";
import { READINGS } from "@/engine";
import { FieldName } from "./FieldName";
import { ReadingRow } from "./ReadingRow";
import type { ReadingFieldProps } from "./useReadingField";

const TOTAL = { name: "Total chlorine", abbreviation: "TC" };

/** Some kits show combined chlorine and others the total, so a tap on the name switches between them. */
export function CombinedChlorineRow({ facts, ...props }: ReadingFieldProps) {
  const { value: asTotal, onChange } = useController({ control: props.control, name: "asTotal" }).field;
  const naming = asTotal ? TOTAL : READINGS.cc;
  return (
    <ReadingRow
      {...props}
      facts={asTotal ? { ...facts, earlier: null, aim: `FC + ${facts.aim}` } : facts}
      label={`${naming.name} (${naming.abbreviation})`}
      renderName={(caption) => (
        <Tappable onPress={() => onChange(!asTotal)}>
          <FieldName {...naming} />
          {caption}
          <Text variant="tag" tone="link">
            Enter {asTotal ? "combined" : "total"} instead
          </Text>
        </Tappable>
      )}
    />
  );
}

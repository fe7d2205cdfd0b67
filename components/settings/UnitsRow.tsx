import { ChoiceGroup, Row } from "@/components/kit";
import { useUnits } from "@/hooks/useUnits";

const UNITS = [
  { value: "us", label: "US" },
  { value: "metric", label: "Metric" },
] as const;

export function UnitsRow() {
  const [units, setUnits] = useUnits();
  return (
    <Row
      compact
      icon="beaker-outline"
      title="Units"
      trailing={
        <ChoiceGroup label="Units" hideLabel layout="segmented" options={UNITS} value={units} onChange={setUnits} />
      }
    />
  );
}

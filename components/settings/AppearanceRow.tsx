import { useState } from "react";
import { Row, RowGroup, Sheet } from "@/components/kit";
import { useAppearance } from "@/hooks/useAppearance";

const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppearanceRow() {
  const [appearance, setAppearance] = useAppearance();
  const [isOpen, setOpen] = useState(false);
  const chosen = APPEARANCES.find(({ value }) => value === appearance);
  return (
    <>
      <Row compact icon="contrast-outline" title="Appearance" value={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title="Appearance"
        lead="Light is easiest to read in the sun."
      >
        <RowGroup role="radiogroup" aria-label="Appearance">
          {APPEARANCES.map(({ value, label }) => (
            <Row
              key={value}
              compact
              role="radio"
              title={label}
              checked={value === appearance}
              onPress={() => setAppearance(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

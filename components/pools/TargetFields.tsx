import { useWatch } from "react-hook-form";
import { FormField, Inline, Panel, SectionLabel, Text } from "@/components/kit";
import { usePoolFields } from "@/hooks/usePoolForm";

export function TargetFields() {
  const { control } = usePoolFields();
  const hasCell = useWatch({ control, name: "sanitizer" }) === "salt";
  const level = { control, unit: "ppm", keypad: "decimal" } as const;
  return (
    <>
      <Panel>
        <FormField
          {...level}
          name="targets.fc"
          label="Free chlorine (FC) target"
          placeholder="Recommended"
          hint="Plans never aim under the safe minimum for your stabilizer (CYA)."
        />
      </Panel>
      {hasCell && (
        <>
          <SectionLabel>From your cell’s manual</SectionLabel>
          <Panel>
            <FormField {...level} name="targets.salt" label="Salt target" />
            <Inline>
              <FormField {...level} name="targets.saltMin" label="Lowest salt" grow />
              <FormField {...level} name="targets.saltMax" label="Highest salt" grow />
            </Inline>
          </Panel>
        </>
      )}
      <Text variant="hint" center>
        Leave a field empty to use the recommended level.
      </Text>
    </>
  );
}

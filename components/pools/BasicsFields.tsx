import { FormChoice, FormField, Panel } from "@/components/kit";
import { useIsCramped } from "@/hooks/useIsCramped";
import { usePoolFields } from "@/hooks/usePoolForm";
import { KIND_NAMES, SURFACE_NAMES } from "@/services/pools/wording";
import { optionsOf } from "./optionsOf";

export function BasicsFields() {
  const { control } = usePoolFields();
  const isCramped = useIsCramped();
  return (
    <Panel>
      <FormField control={control} name="name" label="Name" placeholder="Such as Backyard" />
      <FormChoice control={control} name="kind" label="Type" layout="segmented" options={optionsOf(KIND_NAMES)} />
      <FormChoice
        control={control}
        name="surface"
        label="Surface"
        columns={isCramped ? 2 : 4}
        hint="Concrete, pebble and tile count as plaster. For an acrylic tub, choose Other."
        options={optionsOf(SURFACE_NAMES)}
      />
    </Panel>
  );
}

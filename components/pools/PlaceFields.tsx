import { useWatch } from "react-hook-form";
import { Button, FormField, Notice, Panel, Text } from "@/components/kit";
import { useLocate } from "@/hooks/usePoolChanges";
import { usePoolFields } from "@/hooks/usePoolForm";
import type { Coordinates } from "@/services/ports";
import { CountryPicker } from "./CountryPicker";

export function PlaceFields() {
  const { control, setValue } = usePoolFields();
  const isLocated = useWatch({ control, name: "lat" }) !== null;
  const locate = useLocate();

  function place(spot: Coordinates | null) {
    for (const axis of ["lat", "lon"] as const) setValue(axis, spot?.[axis] ?? null, { shouldDirty: true });
    if (spot) setValue("postcode", "");
  }

  if (isLocated) {
    return (
      <Notice
        tint="good"
        icon="location"
        title="Location set"
        detail="Your area is kept, not your address."
        action={<Button label="Remove" variant="link" onPress={() => place(null)} />}
      />
    );
  }

  return (
    <>
      <Button
        label="Use my location"
        icon="navigate-outline"
        variant="ink"
        busy={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSuccess: place })}
      />
      {locate.data === null && (
        <Notice tint="attention" title="Location isn’t available" detail="A postcode or town works just as well." />
      )}
      <Panel>
        <FormField control={control} name="postcode" label="Or a ZIP code, postcode or town" autoCorrect={false} />
        <CountryPicker />
      </Panel>
      <Text variant="hint" center>
        Optional, and only used to look up the weather.
      </Text>
    </>
  );
}

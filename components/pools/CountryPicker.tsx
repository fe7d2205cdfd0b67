import { useState } from "react";
import { useController } from "react-hook-form";
import { Button, FieldFrame, Row, RowGroup, Sheet, Text, TextField } from "@/components/kit";
import { usePoolFields } from "@/hooks/usePoolForm";
import { countryName, findCountries } from "@/services/pools/countries";

export function CountryPicker() {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: usePoolFields().control, name: "country" });
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState("");
  const matches = findCountries(search);
  const name = countryName(value) ?? "Choose";

  function choose(code: string) {
    onChange(code);
    setOpen(false);
  }

  return (
    <FieldFrame label="Country" error={error?.message}>
      <Button
        label={name}
        aria-label={`Country: ${name}`}
        variant="well"
        small
        iconAfter="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Country" onClose={() => setOpen(false)}>
        <TextField
          label="Search countries"
          hideLabel
          placeholder="Search countries"
          icon="search-outline"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
        <RowGroup role="radiogroup" aria-label="Countries">
          {matches.map(({ iso2, name }) => (
            <Row key={iso2} role="radio" compact title={name} checked={iso2 === value} onPress={() => choose(iso2)} />
          ))}
        </RowGroup>
        {matches.length === 0 && <Text center>No country starts with that. Try its first few letters.</Text>}
      </Sheet>
    </FieldFrame>
  );
}

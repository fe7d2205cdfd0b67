import { FormProvider } from "react-hook-form";
import { Badge, Hero, Notice, Panel, Text } from "@/components/kit";
import type { Tint } from "@/constants/colors";
import { formatNumber, readingLabel, readingUnit, type Saturation, type Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import { SATURATION_READINGS, saturationForm, saturationOf, saturationStart } from "@/services/calculators/saturation";
import { AwaitingNumbers } from "./CalculatorResult";
import { NumberFields } from "./NumberFields";

const TENDENCIES: Record<Saturation["tendency"], { label: string; tint: Tint; advice: string }> = {
  etching: {
    label: "Corrosive",
    tint: "act",
    advice: "It eats plaster and grout, but not vinyl. Raise pH or calcium.",
  },
  soft: {
    label: "A little soft",
    tint: "attention",
    advice: "Fine for now. Over months it can wear plaster and grout.",
  },
  balanced: { label: "Balanced", tint: "good", advice: "This water neither leaves scale nor wears plaster." },
  hard: {
    label: "A little hard",
    tint: "attention",
    advice: "Scale can start in a heater or salt cell. Keep pH from rising.",
  },
  scaling: { label: "Scaling", tint: "act", advice: "It leaves scale and can turn cloudy. Lower pH first." },
};

function SaturationHero({ index, tendency }: Saturation) {
  const { advice, ...badge } = TENDENCIES[tendency];
  const size = formatNumber(Math.abs(index), 2, 2);
  return (
    <Hero role="status" ripples="top">
      <Badge {...badge} />
      <Text variant="amount">{`${Number(size) === 0 ? "" : index < 0 ? "−" : "+"}${size}`}</Text>
      <Text>{advice}</Text>
    </Hero>
  );
}

export function SaturationCalculator({ situation }: { situation: Situation }) {
  const { units } = situation;
  const { form, values } = useLiveForm(saturationForm(units), () => saturationStart(situation));
  const saturation = values ? saturationOf(values, units) : undefined;
  const fields = SATURATION_READINGS.map((name) => ({
    name,
    label: readingLabel(name),
    unit: readingUnit(name, units),
  }));
  return (
    <FormProvider {...form}>
      <Panel>
        <NumberFields fields={fields} />
        <Text variant="hint">Only pH, alkalinity and calcium are needed.</Text>
      </Panel>
      {saturation && <SaturationHero {...saturation} />}
      {saturation === undefined && <AwaitingNumbers needs="pH, alkalinity and calcium" />}
      {saturation === null && (
        <Notice
          tint="attention"
          title="These readings give no index"
          detail="It needs some calcium, and enough alkalinity for that pH. Test them again."
        />
      )}
    </FormProvider>
  );
}

import { FormProvider } from "react-hook-form";
import { LEVEL_WORDS } from "@/components/chart/words";
import { PortionFields } from "@/components/entry/PortionFields";
import { Notice, Panel, Row, RowGroup, SectionLabel, Text } from "@/components/kit";
import { STATUS_TINTS } from "@/constants/colors";
import { PRODUCTS, readingLabel, type Portion, type Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import { effectsInWords } from "@/services/calculators/effects";
import { emptyPortion, portionForm, portionOf } from "@/services/entries/portionForm";
import { AwaitingNumbers } from "./CalculatorResult";

function Effects({ situation, portion }: { situation: Situation; portion: Portion }) {
  const effects = effectsInWords(situation, portion);
  if (effects.length === 0) return <Notice title="Too little to show" detail="No test kit would see a change." />;
  return (
    <>
      <SectionLabel>Once it has {PRODUCTS[portion.type].form === "liquid" ? "mixed in" : "all dissolved"}</SectionLabel>
      <RowGroup role="group" aria-label="Effects">
        {effects.map(({ reading, rises, change, result }) => (
          <Row
            key={reading}
            icon={rises ? "arrow-up" : "arrow-down"}
            tint={result ? STATUS_TINTS[result.severity] : "neutral"}
            tone={result ? STATUS_TINTS[result.severity] : "muted"}
            title={readingLabel(reading)}
            detail={result && `${result.text} · ${LEVEL_WORDS[result.level]}`}
            trailing={<Text variant="heading">{change}</Text>}
          />
        ))}
      </RowGroup>
      {effects.some(({ reading, result }) => reading === "ph" && !result) && (
        <Notice
          title="The pH change is a guess"
          detail="It depends on pH and alkalinity. Enter a test for a closer one."
        />
      )}
    </>
  );
}

export function EffectsCalculator({ situation }: { situation: Situation }) {
  const { form, values } = useLiveForm(portionForm(situation), () => emptyPortion(situation));
  return (
    <FormProvider {...form}>
      <Panel>
        <PortionFields shelf={situation} />
      </Panel>
      {values ? (
        <Effects situation={situation} portion={portionOf(situation, values)} />
      ) : (
        <AwaitingNumbers needs="an amount" />
      )}
    </FormProvider>
  );
}

import { useNavigation } from "@react-navigation/native";
import { Button, Inline, Notice } from "@/components/kit";
import { StepCard } from "@/components/plan/StepCard";
import { WhyButton } from "@/components/plan/WhyButton";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { formatWait, plural, waitBefore, type Situation, type Step } from "@/engine";
import type { Outcome } from "@/services/calculators/levels";
import { formatClock } from "@/services/dates";
import type { EntryStart } from "@/services/entries/entryForm";

export const AwaitingNumbers = ({ needs }: { needs: string }) => (
  <Notice tint="neutral" icon="calculator" title={`Enter ${needs}`} detail="The answer shows as you type." />
);

function entryFor({ dose, drainShare }: Step): EntryStart | null {
  if (!dose) return drainShare ? { drainShare } : null;
  const { product: productType, productId, strengthPct, amount } = dose;
  return { kind: "chemical", productType, productId, strengthPct, amount };
}

interface CalculatorResultProps {
  situation: Situation;
  /** Null while the form lacks what it `needs`. */
  outcome: Outcome | null;
  needs: string;
}

export function CalculatorResult({ situation, outcome, needs }: CalculatorResultProps) {
  const { navigate } = useNavigation();
  const { editable } = useCurrentPool();
  if (!outcome) return <AwaitingNumbers needs={needs} />;
  if (!("steps" in outcome)) return <Notice {...outcome} />;

  // A large change comes as several equal steps.
  const [step, ...repeats] = outcome.steps;
  if (!step) return <Notice title="This product can’t get there" detail="Try another product, or a nearer target." />;
  const wait = step.dose && waitBefore(situation, step.dose.product);
  const pause = step.waitMin > 0 ? `Wait ${formatWait(step.waitMin)}` : "Let it mix";
  const start = editable && entryFor(step);
  return (
    <>
      {outcome.caution && <Notice tint="attention" title="Check your target" detail={outcome.caution} />}
      {wait && (
        <Notice tint="act" icon="hourglass" title={`Wait until ${formatClock(wait.until)}`} detail={wait.reason} />
      )}
      <StepCard step={step} kicker="Calculated">
        <Inline>
          <WhyButton step={step} />
          {start && <Button grow variant="ink" label="Log it" onPress={() => navigate("Entry", { start })} />}
        </Inline>
      </StepCard>
      {repeats.length > 0 && (
        <Notice
          icon="repeat"
          title={`Then the same, ${plural(repeats.length, "more time")}`}
          detail={`It is too much to do at once. ${pause} and retest in between.`}
        />
      )}
    </>
  );
}

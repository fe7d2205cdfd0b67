import { useState } from "react";
import { StyleSheet } from "react-native";
import { Disc, Row, RowGroup, Tappable, Text } from "@/components/kit";
import { formatWait, type Step } from "@/engine";
import type { TimedRetest } from "@/services/plan/reminders";
import type { DetailedStep } from "@/services/plan/steps";
import { numberOf, type PlanView } from "@/services/plan/view";
import { retestTiming, stepTiming } from "@/services/plan/wording";
import { WhySheet } from "./WhySheet";

interface UpcomingStepsProps {
  plan: PlanView;
  steps: DetailedStep[];
  retests: TimedRetest[];
}

/** What lies ahead: the later steps with the waits between them, and the retests. */
export function UpcomingSteps({ plan, steps, retests }: UpcomingStepsProps) {
  const [explained, setExplained] = useState<Step | null>(null);

  const stepRow = (step: DetailedStep) => (
    <Row
      key={step.id}
      lead={<Disc text={numberOf(plan, step)} />}
      title={step.detail.title}
      detail={stepTiming(plan, step)}
      trailing={
        <Tappable
          label={`${step.detail.title}: ${step.detail.why.title}`}
          onPress={() => setExplained(step.detail)}
          style={styles.amount}
        >
          {step.detail.dose && <Text variant="heading">{step.amountText}</Text>}
          <Text variant="tag" tone="link">
            Why?
          </Text>
        </Tappable>
      }
    />
  );
  const waitRow = (step: DetailedStep) =>
    step.waitMin > 0 &&
    step !== plan.pending.at(-1) && (
      <Row key={`after ${step.id}`} icon="hourglass-outline" title={`Wait ${formatWait(step.waitMin)}`} />
    );

  return (
    <>
      <RowGroup>
        {plan.pending.flatMap((step) => [steps.includes(step) && stepRow(step), waitRow(step)])}
        {retests.map((retest) => (
          <Row
            key={retest.text}
            icon="alarm-outline"
            title={retest.product ? retest.text : "Test again"}
            detail={retestTiming(retest, plan.situation.now)}
          />
        ))}
      </RowGroup>
      <WhySheet step={explained} onClose={() => setExplained(null)} />
    </>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: "flex-end", justifyContent: "center" } });

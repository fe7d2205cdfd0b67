import { useState } from "react";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { formatClock } from "@/services/dates";
import { numberOf, type PlanView } from "@/services/plan/view";
import { asRescueStep, callToAction } from "@/services/plan/wording";
import { Arriving } from "./Arriving";
import { StepActions } from "./StepActions";
import { StepCard } from "./StepCard";
import { UpcomingSteps } from "./UpcomingSteps";
import { WaitCard } from "./WaitCard";
import { WhyButton } from "./WhyButton";

interface OpenStepsProps {
  plan: PlanView;
  /** In place of "Step 2". */
  label?: string;
}

/** The current step, or the wait that holds it back, and then all that lies ahead. */
export function OpenSteps({ plan, label }: OpenStepsProps) {
  const { wait, pending, retests } = plan;
  const { editable } = useCurrentPool();
  // Going on early holds for one step and one wait.
  const [waived, setWaived] = useState<string | null>(null);
  const [step] = pending;
  const hold = `${step?.id} ${wait?.until}`;

  if (!step || (wait && waived !== hold)) {
    return (
      <>
        {wait && (
          <Arriving>
            <WaitCard wait={wait} onGoOnEarly={step && editable ? () => setWaived(hold) : undefined} />
          </Arriving>
        )}
        <UpcomingSteps plan={plan} steps={pending} retests={retests} />
      </>
    );
  }
  const words = plan.situation.rescueRunning ? asRescueStep(step.detail) : step.detail;
  const timing = wait ? `safe from ${formatClock(wait.until)}` : callToAction(step.detail);
  return (
    <>
      <Arriving key={step.id}>
        <StepCard step={words} kicker={`${label ?? `Step ${numberOf(plan, step)}`} · ${timing}`}>
          {editable ? <StepActions plan={plan} step={step} /> : <WhyButton step={step.detail} />}
        </StepCard>
      </Arriving>
      <UpcomingSteps plan={plan} steps={pending.slice(1)} retests={retests} />
    </>
  );
}

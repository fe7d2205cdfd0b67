import { Button, useConfirm } from "@/components/kit";
import { AdviceList } from "@/components/plan/AdviceList";
import { Arriving } from "@/components/plan/Arriving";
import { OpenSteps } from "@/components/plan/OpenSteps";
import { SettledSteps } from "@/components/plan/SettledSteps";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useMoveRescue } from "@/hooks/useRescue";
import type { Rescue } from "@/services/rescue/state";
import { stageNumber } from "@/services/rescue/wording";
import type { Water } from "@/services/water/current";
import { StageCard } from "./StageCard";
import { LastStage, LaterStages } from "./StageRows";

const STOP_QUESTION = {
  title: "Stop the rescue?",
  message: "Algae that is still alive will grow back. What you logged stays in your history.",
  confirmLabel: "Stop it",
  cancelLabel: "Keep going",
  danger: true,
};

export function RunningRescue({ water, rescue }: { water: Water; rescue: Rescue }) {
  const { plan } = water;
  const { stage } = rescue;
  const { editable } = useCurrentPool();
  const confirm = useConfirm();
  const move = useMoveRescue();
  const number = `Stage ${stageNumber(stage)}`;

  async function askToStop() {
    if (await confirm(STOP_QUESTION)) move.mutate("abandon");
  }

  return (
    <>
      <LastStage water={water} rescue={rescue} />
      {plan && <SettledSteps plan={plan} />}
      {!plan?.pending.length && (
        <Arriving key={stage}>
          <StageCard water={water} rescue={rescue} kicker={stage === "night" ? `${number} · overnight test` : number} />
        </Arriving>
      )}
      {plan && <OpenSteps plan={plan} label={number} />}
      <LaterStages water={water} />
      {plan && <AdviceList plan={plan} />}
      {editable && <Button label="Stop the rescue" variant="link" onPress={askToStop} />}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import { Button, Inline, Stack } from "@/components/kit";
import { StepCard } from "@/components/plan/StepCard";
import { WhyButton } from "@/components/plan/WhyButton";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useMoveRescue } from "@/hooks/useRescue";
import type { Rescue } from "@/services/rescue/state";
import { stageStep } from "@/services/rescue/wording";
import type { Water } from "@/services/water/current";
import { FinishActions } from "./FinishActions";

/** The open stage, while it has nothing to pour. */
export function StageCard({ water, rescue, kicker }: { water: Water; rescue: Rescue; kicker: string }) {
  const { stage } = rescue;
  const navigation = useNavigation();
  const { editable } = useCurrentPool();
  const move = useMoveRescue();
  const step = stageStep(stage, water);

  const mainActions = (
    <Inline>
      <WhyButton step={step} />
      {stage === "brush" ? (
        <Button
          label="Done"
          icon="checkmark"
          variant="ink"
          grow
          busy={move.isPending}
          onPress={() => move.mutate("brush")}
        />
      ) : (
        <Button label="Enter a test" variant="ink" grow onPress={() => navigation.navigate("EnterNumbers")} />
      )}
    </Inline>
  );
  const actions = (
    <Stack>
      {stage === "finish" ? <FinishActions rescue={rescue} situation={water.situation} step={step} /> : mainActions}
      {stage === "hold" && (
        <Button
          label="Start the overnight test"
          icon="moon-outline"
          variant="well"
          small
          onPress={() => move.mutate("startNight")}
        />
      )}
      {(stage === "night" || stage === "finish") && (
        <Button label="Not yet: keep holding" variant="well" small onPress={() => move.mutate("keepHolding")} />
      )}
    </Stack>
  );
  return (
    <StepCard step={step} kicker={kicker}>
      {editable ? actions : <WhyButton step={step} />}
    </StepCard>
  );
}

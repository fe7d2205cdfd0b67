import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Badge, Button, QueryView, Screen, TopBar } from "@/components/kit";
import { RescueIntro } from "@/components/rescue/RescueIntro";
import { RunningRescue } from "@/components/rescue/RunningRescue";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useMoveRescue } from "@/hooks/useRescue";
import { useWater } from "@/hooks/useWater";
import { RESCUE_STAGES } from "@/services/rescue/state";
import { rescueDay, stageNumber } from "@/services/rescue/wording";

export function RescueScreen() {
  const { pool, editable } = useCurrentPool();
  const water = useWater(pool);
  const cramped = useIsCramped();
  const move = useMoveRescue();
  const { rescue, situation } = water.data ?? {};

  const subtitle = rescue && situation ? `${pool.name} · day ${rescueDay(rescue, situation.now)}` : pool.name;
  const count = rescue && `${stageNumber(rescue.stage)} of ${RESCUE_STAGES.length}`;
  const progress = count && <Badge plain label={cramped ? count : `Stage ${count}`} />;
  const start = (
    <Button label="Start the rescue" variant="ink" busy={move.isPending} onPress={() => move.mutate("start")} />
  );
  return (
    <Screen
      header={<TopBar title="Algae rescue" subtitle={subtitle} action={progress} />}
      dock={editable && rescue === null && start}
    >
      {!editable && <ReadOnlyNotice />}
      <QueryView query={water}>
        {(data) => (data.rescue ? <RunningRescue water={data} rescue={data.rescue} /> : <RescueIntro water={data} />)}
      </QueryView>
    </Screen>
  );
}

import { Disc, Row, RowGroup } from "@/components/kit";
import { formatWhen } from "@/services/plan/wording";
import { RESCUE_STAGES, endOfStage } from "@/services/rescue/state";
import { stageNames, stageNumber } from "@/services/rescue/wording";
import type { Water } from "@/services/water";

const currentNumber = ({ rescue }: Water) => (rescue ? stageNumber(rescue.stage) : 0);

export function DoneStages({ water }: { water: Water }) {
  const names = stageNames(water);
  return (
    <RowGroup>
      {RESCUE_STAGES.filter((stage) => stageNumber(stage) < currentNumber(water)).map((stage) => {
        const endedAt = water.rescue && endOfStage(water.rescue, stage);
        const detail = endedAt && `Done ${formatWhen(endedAt, water.situation.now)}`;
        return <Row key={stage} icon="checkmark" tint="good" title={names[stage].title} detail={detail} />;
      })}
    </RowGroup>
  );
}

export function LaterStages({ water }: { water: Water }) {
  const names = stageNames(water);
  return (
    <RowGroup>
      {RESCUE_STAGES.slice(currentNumber(water)).map((stage) => (
        <Row key={stage} lead={<Disc text={stageNumber(stage)} />} {...names[stage]} />
      ))}
    </RowGroup>
  );
}

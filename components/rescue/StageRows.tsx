import { Disc, Icon, Notice, Row, RowGroup } from "@/components/kit";
import type { ColorName } from "@/constants/colors";
import { formatWhen } from "@/services/plan/wording";
import { RESCUE_STAGES, type Rescue, type RescueStage } from "@/services/rescue/state";
import { stageNames, stageNumber } from "@/services/rescue/wording";
import type { Water } from "@/services/water/current";

/** The water clears from stage to stage. */
const DROPS: Record<RescueStage, ColorName> = {
  brush: "good",
  raise: "good",
  hold: "good",
  night: "link",
  finish: "accent",
};

/** What led to the open stage: a night's result, or the stage before. */
export function LastStage({ water, rescue }: { water: Water; rescue: Rescue }) {
  const [{ rescueEvent, text, at }] = rescue.events;
  if (rescueEvent === "night_failed")
    return <Notice tint="attention" icon="moon" title="Back to holding" detail={text} />;
  if (rescueEvent === "night_passed") return <Notice tint="good" icon="moon" title="A quiet night" detail={text} />;

  const before = RESCUE_STAGES[RESCUE_STAGES.indexOf(rescue.stage) - 1];
  if (!before) return null;
  return (
    <RowGroup>
      <Row
        icon="checkmark"
        tint="good"
        title={stageNames(water)[before].title}
        detail={`Done ${formatWhen(at, water.situation.now)}`}
      />
    </RowGroup>
  );
}

export function LaterStages({ water }: { water: Water }) {
  const names = stageNames(water);
  return (
    <RowGroup>
      {RESCUE_STAGES.slice(water.rescue ? stageNumber(water.rescue.stage) : 0).map((stage) => (
        <Row
          key={stage}
          lead={<Disc text={stageNumber(stage)} />}
          trailing={<Icon name="water" tone={DROPS[stage]} />}
          {...names[stage]}
        />
      ))}
    </RowGroup>
  );
}

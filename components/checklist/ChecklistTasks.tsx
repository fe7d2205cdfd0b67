import { Row, RowGroup, type IconName } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useSaveTick } from "@/hooks/useChecklist";
import type { ChecklistTask } from "@/services/checklist/tasks";
import type { Checklist } from "@/services/checklist/ticks";

const ICONS: Record<ChecklistTask["id"], IconName> = {
  clarity: "eye-outline",
  skim: "leaf-outline",
  baskets: "basket-outline",
  pump: "sync-outline",
  level: "water-outline",
  sanitizer: "shield-checkmark-outline",
  air: "cloud-outline",
  heat: "thermometer-outline",
  latch: "lock-closed-outline",
};

export function ChecklistTasks({ tasks }: Pick<Checklist, "tasks">) {
  const { pool, editable } = useCurrentPool();
  const tick = useSaveTick(pool);
  return (
    <RowGroup>
      {tasks.map(({ id, title, detail, ticked }) => (
        <Row
          key={id}
          icon={ICONS[id]}
          tint={ticked ? "good" : "neutral"}
          title={title}
          detail={detail}
          checked={ticked}
          disabled={!editable}
          onPress={() => tick.mutate({ id, ticked: !ticked })}
        />
      ))}
    </RowGroup>
  );
}

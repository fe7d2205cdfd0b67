import { Button, Row, RowGroup } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useUndoStep } from "@/hooks/usePlanActions";
import type { PlanView } from "@/services/plan/view";
import { formatWhen } from "@/services/plan/wording";

/** The steps that are done or skipped. The last of them can be taken back. */
export function SettledSteps({ plan }: { plan: PlanView }) {
  const { settled, situation, expired } = plan;
  const { editable } = useCurrentPool();
  const undo = useUndoStep(plan);
  const undoable = editable && !expired ? settled.at(-1) : undefined;
  return (
    <RowGroup>
      {settled.map((step) => {
        const { id, amountText, doneAt, detail } = step;
        return (
          <Row
            key={id}
            icon={doneAt ? "checkmark" : "play-skip-forward-outline"}
            tint={doneAt ? "good" : "neutral"}
            title={doneAt && amountText ? `${detail.title} · ${amountText}` : detail.title}
            detail={doneAt ? `${detail.dose ? "Added" : "Done"} ${formatWhen(doneAt, situation.now)}` : "Skipped"}
            trailing={
              step === undoable && (
                <Button label="Undo" variant="link" disabled={undo.isPending} onPress={() => undo.mutate(step)} />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

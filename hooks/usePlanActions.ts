import { useDevice } from "@/contexts/DeviceContext";
import type { CurrentPlan } from "@/services/plan/current";
import { finishStep, skipStep, undoStep } from "@/services/plan/progress";
import type { DetailedStep } from "@/services/plan/steps";
import { useLogbookMutation } from "./useLogbook";

/** Takes the amount that really went in, where that differs from the plan's. */
export function useFinishStep(plan: CurrentPlan, step: DetailedStep) {
  const { haptics } = useDevice();
  return useLogbookMutation((logbook, instead: number | undefined) => finishStep(logbook, plan, step, instead), {
    onSuccess: () => haptics.success(),
  });
}

export const useSkipStep = (plan: CurrentPlan, step: DetailedStep) =>
  useLogbookMutation((logbook) => skipStep(logbook, plan, step));

export const useUndoStep = (plan: CurrentPlan) =>
  useLogbookMutation((logbook, step: DetailedStep) => undoStep(logbook, plan, step));

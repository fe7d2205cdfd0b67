import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Inline, Stack } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useFinishStep, useSkipStep } from "@/hooks/usePlanActions";
import type { DetailedStep } from "@/services/plan/steps";
import { holdsBackChlorine, type PlanView } from "@/services/plan/view";
import { AmountSheet } from "./AmountSheet";
import { NoStabilizerButton } from "./NoStabilizerButton";
import { WhyButton } from "./WhyButton";

/** The buttons of the current step. */
export function StepActions({ plan, step }: { plan: PlanView; step: DetailedStep }) {
  const { action, detail } = step;
  const navigation = useNavigation();
  const finish = useFinishStep(plan, step);
  const skip = useSkipStep(plan, step);
  const [changing, setChanging] = useState(false);
  const hasAmount = detail.dose !== null || detail.drainShare !== null;
  const needsAWayOn = holdsBackChlorine(plan, step);

  return (
    <Stack>
      <Inline>
        <WhyButton step={detail} />
        {action === "test" ? (
          <Button
            label="Enter the test"
            variant="ink"
            grow
            onPress={() => navigation.navigate("EnterNumbers", { startAt: detail.readings[0] })}
          />
        ) : (
          <Button
            label="Done"
            icon="checkmark"
            variant="ink"
            grow
            busy={finish.isPending}
            onPress={() => finish.mutate(undefined)}
          />
        )}
      </Inline>
      {needsAWayOn && action === "test" && <NoStabilizerButton poolId={plan.test.poolId} />}
      {needsAWayOn && (
        <Button
          label="Use the dose calculator"
          variant="well"
          small
          onPress={() => navigation.navigate("Calculator", { kind: "dose" })}
        />
      )}
      <Inline wrap style={styles.links}>
        {hasAmount && <Button label="Change amount" variant="link" onPress={() => setChanging(true)} />}
        <Button label="Skip this step" variant="link" disabled={skip.isPending} onPress={() => skip.mutate()} />
      </Inline>
      {hasAmount && (
        <AmountSheet
          step={detail}
          situation={plan.situation}
          visible={changing}
          onClose={() => setChanging(false)}
          onAmount={finish.mutate}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "space-evenly", rowGap: 0, marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});

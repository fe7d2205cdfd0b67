import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, Inline, Row, RowGroup, Tick, useToast } from "@/components/kit";
import { WhyButton } from "@/components/plan/WhyButton";
import type { ExitCriterion, Situation, Step } from "@/engine";
import { useMoveRescue } from "@/hooks/useRescue";
import { exitCriteria, type Rescue } from "@/services/rescue/state";

/** The exit criteria, and the button that they unlock. */
export function FinishActions({ rescue, situation, step }: { rescue: Rescue; situation: Situation; step: Step }) {
  const navigation = useNavigation();
  const toast = useToast();
  const [clear, setClear] = useState(false);
  const criteria = exitCriteria(rescue, situation, clear);
  const move = useMoveRescue(() => {
    toast({ message: "Rescue finished. Test again before you swim." });
    navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  });

  function controlFor({ kind, met }: ExitCriterion) {
    if (kind === "clear") return { checked: clear, detail: "Tap once you can see it", onPress: () => setClear(!clear) };
    if (met) return { detail: "Passed", trailing: <Tick checked /> };
    return { detail: "Not yet. Enter a test", onPress: () => navigation.navigate("EnterNumbers", { startAt: "cc" }) };
  }

  return (
    <>
      <RowGroup>
        {criteria.map((criterion) => (
          <Row key={criterion.kind} title={criterion.text} {...controlFor(criterion)} />
        ))}
      </RowGroup>
      <Inline>
        <WhyButton step={step} />
        <Button
          label="Finish rescue"
          variant="ink"
          grow
          disabled={criteria.some(({ met }) => !met)}
          busy={move.isPending}
          onPress={() => move.mutate("finish")}
        />
      </Inline>
    </>
  );
}

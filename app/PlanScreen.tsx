import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Badge, Button, EmptyState, Notice, QueryView, Screen, TopBar } from "@/components/kit";
import { AdviceList } from "@/components/plan/AdviceList";
import { BeforeAfter } from "@/components/plan/BeforeAfter";
import { BobHero } from "@/components/plan/BobHero";
import { OpenSteps } from "@/components/plan/OpenSteps";
import { SettledSteps } from "@/components/plan/SettledSteps";
import { STATUS_TINTS } from "@/constants/colors";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useWater } from "@/hooks/useWater";
import { formatWhen, outcomeOf, progressOf } from "@/services/plan/wording";
import type { Water } from "@/services/water/current";
import type { ScreenProps } from "./navigation/routes";
import { RescueScreen } from "./RescueScreen";

const TOO_OLD = "After a day, a test is too old to dose from.";

export function PlanScreen({ navigation }: ScreenProps<"Plan">) {
  const { pool, editable } = useCurrentPool();
  const water = useWater(pool);
  const cramped = useIsCramped();
  // While a rescue runs, it is the plan.
  if (water.data?.rescue) return <RescueScreen />;

  const plan = water.data?.plan;
  const tested = plan && !cramped && formatWhen(plan.test.takenAt, plan.situation.now);
  const subtitle = tested ? `${pool.name} · tested ${tested}` : pool.name;
  const progress = plan && !plan.expired && plan.steps.length > 0 && <Badge plain label={progressOf(plan)} />;
  const needsTest = editable && (plan === null || plan?.expired);
  return (
    <Screen
      header={<TopBar title="Your plan" subtitle={subtitle} action={progress} />}
      dock={
        needsTest && <Button label="Enter numbers" icon="keypad" onPress={() => navigation.navigate("EnterNumbers")} />
      }
    >
      {!editable && <ReadOnlyNotice />}
      <QueryView query={water}>{(data) => <PlanBody {...data} />}</QueryView>
    </Screen>
  );
}

function PlanBody({ plan, assessment: { status, swim, verdict, reason } }: Water) {
  if (!plan)
    return <EmptyState title="No plan yet" message="Enter a water test to see what to add, and in which order." />;
  const cannotBeDosed = plan.pending.length > 0 && plan.pending.every(({ action }) => action !== "add");
  return (
    <>
      {swim !== "yes" && cannotBeDosed && <Notice tint={STATUS_TINTS[status]} title={verdict} detail={reason} />}
      {!plan.expired && <BeforeAfter changes={plan.changes} />}
      <SettledSteps plan={plan} />
      {plan.pending.length === 0 && !plan.wait && (
        <BobHero mood={status} title={outcomeOf(plan)} text={plan.expired ? TOO_OLD : `${verdict}. ${reason}`} />
      )}
      <OpenSteps plan={plan} />
      <AdviceList plan={plan} />
    </>
  );
}

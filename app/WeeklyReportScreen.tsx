import { Button, EmptyState, Screen, TopBar } from "@/components/kit";
import { WeeklyReports } from "@/components/report/WeeklyReports";
import { useAccount } from "@/contexts/AccountContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { hasPlus } from "@/records/tiers";
import type { ScreenProps } from "./navigation/routes";

export function WeeklyReportScreen({ navigation }: ScreenProps<"WeeklyReport">) {
  const { pool } = useCurrentPool();
  const { tier } = useAccount();
  return (
    <Screen header={<TopBar title="Weekly report" subtitle={pool.name} />}>
      {hasPlus(tier) ? (
        <WeeklyReports />
      ) : (
        <EmptyState
          mood="good"
          title="Weekly reports come with Plus"
          message="See what stayed in range, what you added and where chlorine is heading. Nothing is deleted on the free plan, so every past week will be there."
          action={<Button label="See Plus" onPress={() => navigation.navigate("Upgrade")} />}
        />
      )}
    </Screen>
  );
}

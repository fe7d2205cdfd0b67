import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Heading, QueryView, Screen } from "@/components/kit";
import { DueReminders } from "@/components/reminders/DueReminders";
import { PlanCard } from "@/components/today/PlanCard";
import { PoolSwitcher } from "@/components/today/PoolSwitcher";
import { StartTiles } from "@/components/today/StartTiles";
import { StatusHero } from "@/components/today/StatusHero";
import { ToolLinks } from "@/components/today/ToolLinks";
import { Warnings } from "@/components/warnings/Warnings";
import { useAccount } from "@/contexts/AccountContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { formatVolume } from "@/engine";
import { useWater } from "@/hooks/useWater";

export function TodayScreen() {
  const { pool, editable } = useCurrentPool();
  const { units } = useAccount();
  const query = useWater(pool);
  const kicker = `${pool.name} · ${formatVolume(pool.volumeL, units)}`;
  return (
    <Screen>
      <Heading kicker={kicker} title="How’s the water?" action={<PoolSwitcher />} />
      <QueryView query={query}>
        {(water) => (
          <>
            <StatusHero water={water} />
            {editable ? <StartTiles /> : <ReadOnlyNotice />}
            <PlanCard water={water} />
            <Warnings poolId={pool.id} />
            <DueReminders pool={pool} editable={editable} />
            <ToolLinks rescueRunning={water.rescue !== null} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

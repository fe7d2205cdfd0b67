import { EmptyState, QueryView, Screen, TopBar } from "@/components/kit";
import { PartEditor } from "@/components/pools/PartEditor";
import { PoolOverview } from "@/components/pools/PoolOverview";
import { useStockedPool } from "@/hooks/usePoolChanges";
import type { ScreenProps } from "./navigation/routes";

/** A pool's overview or, given a part, the form for that part. */
export function EditPoolScreen({ route, navigation }: ScreenProps<"EditPool">) {
  const { poolId, part } = route.params;
  const query = useStockedPool(poolId);
  const pool = query.data;

  if (pool && part) return <PartEditor pool={pool} part={part} />;
  if (pool) return <PoolOverview pool={pool} onEdit={(part) => navigation.push("EditPool", { poolId, part })} />;
  return (
    <Screen header={<TopBar />}>
      <QueryView query={query}>
        {() => <EmptyState title="This pool was deleted" message="Go back to see the ones you still have." />}
      </QueryView>
    </Screen>
  );
}

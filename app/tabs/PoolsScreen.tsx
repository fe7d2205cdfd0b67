import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState, Heading, Row, RowGroup, Screen, SectionLabel } from "@/components/kit";
import { PoolCard } from "@/components/pools/PoolCard";
import { useAccount } from "@/contexts/AccountContext";
import { usePools } from "@/contexts/PoolsContext";
import { countPools, describePool } from "@/services/pools/wording";

export function PoolsScreen() {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { pools, canAdd } = usePools();
  const inUse = pools.filter((pool) => !pool.archived);
  const archived = pools.filter((pool) => pool.archived);

  const add = () => (canAdd ? navigation.navigate("Setup") : navigation.navigate("Upgrade"));
  const addButton = <Button label="Add" aria-label="Add pool" icon="add" small onPress={add} />;

  return (
    <Screen header={<Heading kicker={countPools(inUse)} title="Pools" action={addButton} />}>
      {inUse.map((pool) => (
        <PoolCard key={pool.id} pool={pool} />
      ))}
      {inUse.length === 0 && (
        <EmptyState
          title="Nothing to look after"
          message="Add a pool or hot tub, or open an archived one to bring it back."
        />
      )}
      {archived.length > 0 && <SectionLabel>Archived</SectionLabel>}
      <RowGroup>
        {archived.map((pool) => (
          <Row
            key={pool.id}
            icon="archive-outline"
            title={pool.name}
            detail={describePool(pool, units)}
            onPress={() => navigation.navigate("EditPool", { poolId: pool.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { HistoryList } from "@/components/history/HistoryList";
import { Button, Heading, QueryView, Screen } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useShelf } from "@/hooks/useShelf";

export function HistoryScreen() {
  const { navigate } = useNavigation();
  const { pool, editable } = useCurrentPool();
  const shelf = useShelf(pool.id);
  const add = <Button small variant="card" icon="add" label="Add" onPress={() => navigate("Entry")} />;
  return (
    <Screen scroll={false} header={<Heading kicker={pool.name} title="History" action={editable && add} />}>
      <QueryView query={shelf}>{(products) => <HistoryList key={pool.id} products={products} />}</QueryView>
    </Screen>
  );
}

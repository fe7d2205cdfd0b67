import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup, useConfirm } from "@/components/kit";
import { usePools } from "@/contexts/PoolsContext";
import { useDeletePool, useSetArchived } from "@/hooks/usePoolChanges";
import type { Pool } from "@/records/schemas";

/** Archiving and deleting are open to every tier. Unarchiving counts as adding a pool. */
export function RemovalRows({ pool }: { pool: Pool }) {
  const navigation = useNavigation();
  const { canAdd } = usePools();
  const confirm = useConfirm();
  const setArchived = useSetArchived(pool.id);
  const deletion = useDeletePool(pool.id);

  function toggleArchived() {
    if (pool.archived && !canAdd) navigation.navigate("Upgrade");
    else setArchived.mutate(!pool.archived, { onSuccess: () => navigation.goBack() });
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${pool.name}?`,
      message: "Its tests, plans, notes and photos go too, on all your phones. To keep them, archive it instead.",
      confirmLabel: "Delete for good",
      danger: true,
    });
    if (!agreed) return;
    navigation.goBack();
    deletion.mutate();
  }

  return (
    <RowGroup>
      <Row
        compact
        icon="archive-outline"
        title={pool.archived ? "Unarchive" : "Archive"}
        detail={pool.archived ? undefined : "Keeps its history"}
        disabled={setArchived.isPending}
        onPress={toggleArchived}
      />
      <Row compact danger icon="trash-outline" title="Delete" onPress={askToDelete} />
    </RowGroup>
  );
}

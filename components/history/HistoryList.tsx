import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceGroup, ErrorState, Loading, QueryView, Stack, useBottomClearance } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useAccount } from "@/contexts/AccountContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useAssessment } from "@/hooks/useAssessment";
import { useHistory } from "@/hooks/useHistory";
import { useToday } from "@/hooks/useToday";
import type { Product } from "@/records/schemas";
import { newestChlorine } from "@/services/history/judgeSample";
import type { HistoryFilter } from "@/services/history/pages";
import { HistoryRow } from "./HistoryRow";
import { NoHistory } from "./NoHistory";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { TrendCard } from "./TrendCard";

const FILTERS: { value: HistoryFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "test", label: "Tests" },
  { value: "chemical", label: "Added" },
  { value: "chore", label: "Chores" },
  { value: "note", label: "Notes" },
];

export function HistoryList({ products }: { products: Product[] }) {
  const { pool, editable } = useCurrentPool();
  const [filter, setFilter] = useState<HistoryFilter>("all");
  const history = useHistory(pool, filter);
  const today = useToday();
  const paddingBottom = useBottomClearance();
  const { units } = useAccount();
  const assessment = useAssessment(pool);
  const setting = useMemo(
    () => ({ pool, products, units, newest: newestChlorine(assessment) }),
    [pool, products, units, assessment],
  );
  const isNewPool = filter === "all" && history.data?.length === 0 && !history.isPlaceholderData;

  const header = (
    <Stack gap="md">
      {!editable && <ReadOnlyNotice />}
      {!isNewPool && (
        <>
          <TrendCard pool={pool} newest={setting.newest} />
          <ChoiceGroup label="Show" hideLabel layout="scroll" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      )}
    </Stack>
  );
  return (
    <QueryView query={history}>
      {(lines) => (
        <View role="region" aria-label="History" style={styles.edgeToEdge}>
          <FlashList
            data={lines}
            keyExtractor={({ record }) => record.id}
            getItemType={({ opensDay }) => (opensDay ? "first" : "later")}
            renderItem={({ item }) => <HistoryRow {...item} setting={setting} today={today} />}
            ListHeaderComponent={header}
            ListEmptyComponent={history.isPlaceholderData ? <Loading /> : <NoHistory filter={filter} />}
            ListFooterComponent={history.isError ? <ErrorState onRetry={history.refetch} /> : null}
            onEndReached={history.loadOlder}
            onEndReachedThreshold={1}
            // Else a new entry would be put in above the view, where nobody sees it arrive.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
          />
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -SPACE.lg },
});

import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { logbookQuery } from "@/contexts/logbookQueries";
import type { ReadingKey } from "@/engine";
import type { Pool } from "@/records/schemas";
import type { NewestChlorine } from "@/services/history/judgeSample";
import { linesByDay, loadHistoryPage, type HistoryFilter, type HistoryPage } from "@/services/history/pages";
import { lastDays, loadTrend } from "@/services/history/trend";
import { useLogbookQuery } from "./useLogbook";
import { keepShownFor } from "./usePoolQuery";

// These read only while their screen is in view, so that a save elsewhere never waits for a long list.

const selectLines = ({ pages }: { pages: HistoryPage[] }) => linesByDay(pages);

export function useHistory(pool: Pool, filter: HistoryFilter) {
  const { logbook, user } = useAccount();
  const history = useInfiniteQuery({
    ...logbookQuery(user.id, ["history", pool.id, filter]),
    initialPageParam: null as HistoryPage["next"],
    queryFn: ({ pageParam }) => loadHistoryPage(logbook, pool.id, filter, pageParam),
    getNextPageParam: (page) => page.next,
    select: selectLines,
    placeholderData: keepShownFor(pool),
    enabled: useIsFocused(),
  });
  const { data, isError, isFetching, isPlaceholderData, hasNextPage, refetch, fetchNextPage } = history;

  // The wish is kept until it is met, since a sync can cancel the read of a page.
  const [endReachedAt, setEndReachedAt] = useState<string>();
  const lastId = data?.at(-1)?.record.id;
  const isPageDue = endReachedAt === lastId && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, lastId, fetchNextPage]);

  return { data, isError, isPlaceholderData, refetch, loadOlder: () => setEndReachedAt(lastId) };
}

interface TrendView {
  reading: ReadingKey;
  /** Null for all time. */
  days: number | null;
  today: number;
  newest: NewestChlorine;
}

const useTrendQuery = (pool: Pool, view: TrendView, enabled: boolean) =>
  useLogbookQuery(
    ["trend", pool.id, pool.updatedAt, view],
    (logbook) => loadTrend(logbook, pool, view.reading, lastDays(view.days, view.today), view.newest),
    { placeholderData: keepShownFor(pool), enabled },
  );

export function useTrend(pool: Pool, view: TrendView) {
  const isFocused = useIsFocused();
  const trend = useTrendQuery(pool, view, isFocused);
  // All time is the one read that grows with the history, so it is made ahead, once the chart in view has its data.
  useTrendQuery(pool, { ...view, days: null }, isFocused && trend.isFetched);
  return trend;
}

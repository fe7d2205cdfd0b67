import { EmptyState, QueryView, Screen, TopBar } from "@/components/kit";
import { TestForm } from "@/components/readings/TestForm";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useTestEntry } from "@/hooks/useTests";
import type { ScreenProps } from "./navigation/routes";

export function EnterNumbersScreen({ navigation, route }: ScreenProps<"EnterNumbers">) {
  const { testId, startAt } = route.params ?? {};
  const query = useTestEntry(useCurrentPool().pool, testId);
  const entry = query.data;

  if (entry && (!testId || entry.test)) {
    const next = entry.situation.rescueRunning ? "Rescue" : "Plan";
    const onSaved = testId ? navigation.goBack : () => navigation.popTo(next);
    return <TestForm key={testId} entry={entry} startAt={startAt} onSaved={onSaved} />;
  }
  return (
    <Screen header={<TopBar close title={testId ? "Edit test" : "Enter numbers"} />}>
      <QueryView query={query}>
        {() => <EmptyState title="This test is deleted" message="Go back to see the rest of your history." />}
      </QueryView>
    </Screen>
  );
}

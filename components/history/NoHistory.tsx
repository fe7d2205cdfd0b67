import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import type { HistoryFilter } from "@/services/history/pages";

const WORDS: Record<HistoryFilter, { title: string; message: string; action: string }> = {
  all: {
    title: "Nothing logged yet",
    message: "Your tests, doses, chores and notes collect here, with a chart for each reading.",
    action: "Enter a test",
  },
  test: { title: "No tests yet", message: "Each test adds a point to the chart.", action: "Enter a test" },
  chemical: {
    title: "Nothing added yet",
    message: "Finished plan steps show here. Log anything else you pour, and the next plan allows for it.",
    action: "Log a chemical",
  },
  chore: { title: "No chores yet", message: "Finish the daily checklist, or log one here.", action: "Log a chore" },
  note: {
    title: "No notes yet",
    message: "Keep anything worth remembering, with a photo if you like.",
    action: "Write a note",
  },
};

export function NoHistory({ filter }: { filter: HistoryFilter }) {
  const { navigate } = useNavigation();
  const { editable } = useCurrentPool();
  const { action, ...words } = WORDS[filter];
  const begin = () =>
    filter === "all" || filter === "test" ? navigate("EnterNumbers") : navigate("Entry", { kind: filter });
  return <EmptyState {...words} action={editable && <Button label={action} onPress={begin} />} />;
}

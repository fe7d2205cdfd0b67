import { EntryDetails } from "@/components/entry/EntryDetails";
import { EntryForm } from "@/components/entry/EntryForm";
import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { EmptyState, QueryView, Screen, TopBar } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useOpenedEntry } from "@/hooks/useEntries";
import type { ScreenProps } from "./navigation/routes";

export function EntryScreen({ route }: ScreenProps<"Entry">) {
  const { entryId, kind, start } = route.params ?? {};
  const { pool, editable } = useCurrentPool();
  const opened = useOpenedEntry(pool, entryId);
  const isGone = !!entryId && opened.data?.entry === null;
  if (opened.data && editable && !isGone) return <EntryForm {...opened.data} kind={kind} start={start} />;

  const gone = <EmptyState title="This entry is gone" message="It was deleted, perhaps on another phone." />;
  return (
    <Screen header={<TopBar close title="History" subtitle={pool.name} />}>
      <QueryView query={opened} isEmpty={() => isGone} empty={gone}>
        {({ entry, shelf }) => entry && <EntryDetails entry={entry} setting={shelf} />}
      </QueryView>
      {!editable && <ReadOnlyNotice />}
    </Screen>
  );
}

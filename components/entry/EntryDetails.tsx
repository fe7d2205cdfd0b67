import { Panel, Stack, Text } from "@/components/kit";
import { StoredPhoto } from "@/components/photo/StoredPhoto";
import { useToday } from "@/hooks/useToday";
import type { LogEntry } from "@/records/schemas";
import { formatMoment } from "@/services/dates";
import { isWordedByPlan } from "@/services/entries/entryForm";
import { describeEntry, type EntrySetting } from "@/services/history/wording";

/** The whole of an entry, for a pool that can't be edited. */
export function EntryDetails({ entry, setting }: { entry: LogEntry; setting: EntrySetting }) {
  const { title, detail } = describeEntry({ ...entry, text: "", photoId: null }, setting);
  return (
    <Panel>
      <Stack gap="xs">
        <Text variant="caps">{formatMoment(entry.at, useToday())}</Text>
        <Text variant="heading">{title}</Text>
        {detail !== title && <Text variant="hint">{detail}</Text>}
      </Stack>
      {!!entry.text && !isWordedByPlan(entry) && (
        <Text variant="chat" selectable>
          {entry.text}
        </Text>
      )}
      {entry.photoId && <StoredPhoto photoId={entry.photoId} />}
    </Panel>
  );
}

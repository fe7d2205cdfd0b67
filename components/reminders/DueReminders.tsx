import { useNavigation } from "@react-navigation/native";
import { Notice, RowGroup } from "@/components/kit";
import { MINUTE_MS } from "@/engine";
import { useNow } from "@/hooks/useNow";
import { useTickReminder, useReminders } from "@/hooks/useReminders";
import type { Pool, Reminder } from "@/records/schemas";
import { belongsOnToday } from "@/services/reminders/routines";
import { ReminderRow } from "./ReminderRow";

export function DueReminders({ pool, editable }: { pool: Pool; editable: boolean }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { data = [], isError, refetch } = useReminders(pool.id);
  const tickReminder = useTickReminder();

  function controlFor(reminder: Reminder) {
    if (reminder.kind === "retest") return { onPress: () => navigation.navigate("EnterNumbers") };
    return { checked: false, onPress: () => tickReminder.mutate(reminder) };
  }

  if (isError) return <Notice tint="attention" title="Reminders didn’t load" detail="Try again" onPress={refetch} />;
  return (
    <RowGroup>
      {data
        .filter((reminder) => belongsOnToday(reminder, now))
        .map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} now={now} {...(editable && controlFor(reminder))} />
        ))}
    </RowGroup>
  );
}

import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Button, EmptyState, QueryView, RowGroup, Screen, SectionLabel, TopBar } from "@/components/kit";
import { NotificationSettings } from "@/components/reminders/NotificationSettings";
import { ReminderRow } from "@/components/reminders/ReminderRow";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { MINUTE_MS } from "@/engine";
import { useNow } from "@/hooks/useNow";
import { useReminders, useTickReminder } from "@/hooks/useReminders";
import type { Reminder } from "@/records/schemas";
import type { ScreenProps } from "./navigation/routes";

const NO_REMINDERS = (
  <EmptyState title="No reminders yet" message="Add one for a regular test or chore. A plan sets its own retest." />
);

export function RemindersScreen({ navigation }: ScreenProps<"Reminders">) {
  const { pool, editable } = useCurrentPool();
  const reminders = useReminders(pool.id);
  const now = useNow(MINUTE_MS);
  const tickReminder = useTickReminder();

  // A plan's retest follows the plan, so it can be dismissed but not edited.
  function controlFor(reminder: Reminder) {
    if (reminder.planId) return { checked: false, onPress: () => tickReminder.mutate(reminder) };
    return { onPress: () => navigation.navigate("EditReminder", { reminderId: reminder.id }) };
  }

  return (
    <Screen
      header={<TopBar title="Reminders" subtitle={pool.name} />}
      dock={
        editable && <Button icon="add" label="Add a reminder" onPress={() => navigation.navigate("EditReminder")} />
      }
    >
      {!editable && <ReadOnlyNotice />}
      <QueryView query={reminders} empty={NO_REMINDERS}>
        {(toDo) => (
          <RowGroup>
            {toDo.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} now={now} {...(editable && controlFor(reminder))} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <SectionLabel>On this phone</SectionLabel>
      <NotificationSettings />
    </Screen>
  );
}

import { QueryView, Screen, TopBar } from "@/components/kit";
import { ReminderForm } from "@/components/reminders/ReminderForm";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useReminder } from "@/hooks/useReminders";
import type { ScreenProps } from "./navigation/routes";

export function EditReminderScreen({ route }: ScreenProps<"EditReminder">) {
  const { pool } = useCurrentPool();
  const reminder = useReminder(route.params?.reminderId);
  if (reminder.data !== undefined) return <ReminderForm pool={pool} reminder={reminder.data} />;
  return (
    <Screen header={<TopBar close />}>
      <QueryView query={reminder}>{() => null}</QueryView>
    </Screen>
  );
}

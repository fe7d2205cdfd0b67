import { Row } from "@/components/kit";
import type { Reminder } from "@/records/schemas";
import { reminderDetail, reminderTitle } from "@/services/reminders/wording";

interface ReminderRowProps {
  reminder: Reminder;
  now: Date;
  onPress?: () => void;
  checked?: boolean;
}

export function ReminderRow({ reminder, now, ...control }: ReminderRowProps) {
  const isDue = new Date(reminder.dueAt) <= now;
  return (
    <Row
      icon={reminder.kind === "retest" ? "flask-outline" : "alarm-outline"}
      tint={isDue ? "attention" : "neutral"}
      title={reminderTitle(reminder)}
      detail={reminderDetail(reminder, now)}
      {...control}
    />
  );
}

import { Inline, Notice, Row, RowGroup, Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useDevice } from "@/contexts/DeviceContext";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useLocalValue } from "@/hooks/useLocalValue";
import { useNotifications } from "@/hooks/useReminders";
import { QUIET_HOURS } from "@/services/reminders/preferences";
import { atMinute, minuteOfDay, type QuietHours } from "@/services/reminders/quietHours";

function QuietHoursFields({ hours, onChange }: { hours: QuietHours; onChange(hours: QuietHours): void }) {
  const { clock, DateTimeField } = useDevice();
  const cramped = useIsCramped();
  const field = (label: string, end: "from" | "until") => (
    <Stack grow style={{ minWidth: cramped ? "100%" : 0 }}>
      <DateTimeField
        label={label}
        mode="time"
        value={atMinute(clock.now(), hours[end])}
        onChange={(time) => onChange({ ...hours, [end]: minuteOfDay(time) })}
      />
    </Stack>
  );
  return (
    <Stack style={{ paddingVertical: SPACE.md }}>
      <Inline wrap>
        {field("Quiet from", "from")}
        {field("Until", "until")}
      </Inline>
      <Text variant="hint">A short wait between two steps still notifies.</Text>
    </Stack>
  );
}

export function NotificationSettings() {
  const { state, turn } = useNotifications();
  const [quietHours, setQuietHours] = useLocalValue(QUIET_HOURS);
  if (!state || !quietHours) return null;

  if (state === "blocked") {
    return (
      <Notice
        tint="attention"
        icon="notifications-off"
        title="Reminders show in the app only"
        detail="To be notified too, allow notifications for Halfjug in your phone’s settings."
      />
    );
  }

  const isOn = state === "on";
  return (
    <RowGroup>
      <Row
        title="Notify me"
        detail={isOn ? "Waits, retests, chores and warnings" : "Reminders show in the app only"}
        checked={isOn}
        onPress={() => turn(!isOn)}
      />
      {isOn && (
        <Row
          title="Quiet hours"
          detail="Hold notifications until they end"
          checked={quietHours.on}
          onPress={() => setQuietHours({ ...quietHours, on: !quietHours.on })}
        />
      )}
      {isOn && quietHours.on && <QuietHoursFields hours={quietHours} onChange={setQuietHours} />}
    </RowGroup>
  );
}

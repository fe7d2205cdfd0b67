import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { Button, Row, SectionLabel, Stack, Text } from "@/components/kit";
import { useDevice } from "@/contexts/DeviceContext";
import { formatMoment } from "@/services/dates";
import type { PushReminder } from "@/services/ports";
import { notificationTaps, notifications } from "../standIns/fakePush";
import { switches } from "../standIns/switches";

const MOST_LISTED = 5;

export function PhoneSwitches({ onLeave }: { onLeave(): void }) {
  const { push, clock } = useDevice();
  const { refuseCamera, refuseNotifications } = useSyncExternalStore(switches.subscribe, switches.get);
  const { shown } = useSyncExternalStore(notifications.subscribe, notifications.get);
  const { data = [] } = useQuery({ queryKey: ["scheduled"], queryFn: push.scheduled, refetchInterval: 1000 });
  const scheduled = [...data].sort((a, b) => a.at.localeCompare(b.at));

  const fire = (reminder: PushReminder) => push.schedule({ ...reminder, at: new Date().toISOString() });

  function open(reminder: PushReminder) {
    onLeave();
    notificationTaps.emit(reminder);
  }

  const rows = (reminders: PushReminder[], verb: string, act: (reminder: PushReminder) => unknown) =>
    reminders.slice(0, MOST_LISTED).map((reminder, index) => {
      const { at, title, body } = reminder;
      const button = (
        <Button variant="well" small label={verb} aria-label={`${verb} ${title}`} onPress={() => act(reminder)} />
      );
      return <Row key={index} kicker={formatMoment(at, clock.now())} title={title} detail={body} trailing={button} />;
    });

  return (
    <>
      <Stack gap="none">
        <Row
          compact
          title="Refuse the camera"
          checked={refuseCamera}
          onPress={() => switches.update({ refuseCamera: !refuseCamera })}
        />
        <Row
          compact
          title="Refuse notifications"
          checked={refuseNotifications}
          onPress={() => switches.update({ refuseNotifications: !refuseNotifications })}
        />
      </Stack>
      <SectionLabel>Notifications</SectionLabel>
      <Stack gap="none">
        {rows(shown, "Open", open)}
        {rows(scheduled, "Fire", fire)}
        {scheduled.length === 0 && <Text>None is scheduled.</Text>}
      </Stack>
    </>
  );
}

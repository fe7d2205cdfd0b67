import { Bob, Hero, Inline, ProgressBar, Stack, Text } from "@/components/kit";
import type { Checklist } from "@/services/checklist/ticks";
import { formatClock } from "@/services/dates";

export function ChecklistProgress({ tasks, loggedAt }: Checklist) {
  const done = tasks.filter((task) => task.ticked).length;
  return (
    <Hero ripples="top">
      <Inline>
        <Stack gap="xs" grow aria-live="polite">
          <Text variant="caps">Today</Text>
          <Text variant="title">{done === tasks.length ? "All done" : `${done} of ${tasks.length} done`}</Text>
          <Text variant="hint">
            {loggedAt ? `Logged in History at ${formatClock(loggedAt)}.` : "Five minutes, and no test kit."}
          </Text>
        </Stack>
        <Bob mood="good" size={84} guide />
      </Inline>
      <ProgressBar share={done / tasks.length} label="Tasks done" />
    </Hero>
  );
}

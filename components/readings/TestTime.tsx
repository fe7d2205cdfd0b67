import { isSameDay } from "date-fns/isSameDay";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Button, Sheet } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useDevice } from "@/contexts/DeviceContext";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { TestControl } from "@/hooks/useTestForm";
import { formatClock, formatDay } from "@/services/dates";

/** When the test was taken: "Now", unless the owner says otherwise. */
export function TestTime({ control, disabled }: { control: TestControl; disabled: boolean }) {
  const { DateTimeField, clock } = useDevice();
  const cramped = useIsCramped();
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: "takenAt" });
  const { value: takenAt, onChange } = field;
  const now = clock.now();
  const label = !takenAt ? "Now" : isSameDay(takenAt, now) ? formatClock(takenAt) : formatDay(takenAt, now);

  function chooseNow() {
    onChange(null);
    setOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`Time of test: ${label}`}
        variant="card"
        small
        iconAfter={cramped ? undefined : "chevron-down"}
        style={cramped && { paddingHorizontal: SPACE.md }}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open || fieldState.invalid}
        title="When did you test?"
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button label="Use this time" disabled={fieldState.invalid} onPress={() => setOpen(false)} />
            <Button label="Just now" variant="outline" onPress={chooseNow} />
          </>
        }
      >
        <DateTimeField
          label="Tested at"
          mode="datetime"
          value={takenAt ?? now}
          maximum={now}
          onChange={onChange}
          error={fieldState.error?.message}
        />
      </Sheet>
    </>
  );
}

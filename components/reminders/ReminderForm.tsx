import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { Controller, useForm, useWatch } from "react-hook-form";
import { Button, FormChoice, FormField, Panel, Screen, TopBar, useConfirm, useDiscardGuard } from "@/components/kit";
import { useDevice } from "@/contexts/DeviceContext";
import { useDeleteReminder, useSaveReminder } from "@/hooks/useReminders";
import type { Pool, Reminder } from "@/records/schemas";
import { reminderTitle, repeatInWords } from "@/services/reminders/wording";
import { reminderFields, startingFields } from "./reminderFields";

const KINDS = [
  { value: "chore", label: "Do a chore" },
  { value: "retest", label: "Test the water" },
];

const USUAL_REPEATS = [null, 1, 2, 3, 7, 14, 30, 90];

const repeatOptions = (current: number | null = null) =>
  [...new Set([...USUAL_REPEATS, current])].map((days) => ({ value: days, label: repeatInWords(days) }));

export function ReminderForm({ pool, reminder }: { pool: Pool; reminder: Reminder | null }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { clock, DateTimeField } = useDevice();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reminderFields),
    defaultValues: startingFields(reminder, clock.now()),
  });
  const isTest = useWatch({ control, name: "kind" }) === "retest";
  const leave = useDiscardGuard(formState.isDirty);
  const thenClose = { onSuccess: () => leave(navigation.goBack) };

  const saving = useSaveReminder();
  const save = handleSubmit(({ dueAt, ...fields }) =>
    saving.mutate({ ...fields, id: reminder?.id, poolId: pool.id, dueAt: dueAt.toISOString() }, thenClose),
  );

  const deleting = useDeleteReminder();
  async function askToDelete({ id }: Reminder) {
    const question = { title: "Delete this reminder?", confirmLabel: "Delete", danger: true };
    if (await confirm(question)) deleting.mutate(id, thenClose);
  }

  return (
    <Screen
      header={<TopBar close title={reminder ? "Edit reminder" : "New reminder"} subtitle={pool.name} />}
      dock={<Button label="Save reminder" busy={saving.isPending} onPress={() => save()} />}
    >
      <Panel>
        {!reminder && <FormChoice control={control} name="kind" label="Remind me to" options={KINDS} />}
        <FormField
          control={control}
          name="text"
          label={isTest ? "Name (optional)" : "Name"}
          placeholder={isTest ? reminderTitle({ kind: "retest", text: "" }) : "Empty the baskets"}
          hint={isTest ? "Logging a test ticks it off." : undefined}
        />
        <FormChoice
          control={control}
          name="repeatDays"
          label="Repeat"
          columns={2}
          options={repeatOptions(reminder?.repeatDays)}
        />
        <Controller
          control={control}
          name="dueAt"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateTimeField label="Next due" mode="datetime" value={value} onChange={onChange} error={error?.message} />
          )}
        />
      </Panel>
      {reminder && (
        <Button variant="danger" icon="trash-outline" label="Delete reminder" onPress={() => askToDelete(reminder)} />
      )}
    </Screen>
  );
}

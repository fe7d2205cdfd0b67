import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { FormProvider, useController, useForm } from "react-hook-form";
import { Button, FormChoice, Panel, Screen, TopBar, useDiscardGuard, useToast } from "@/components/kit";
import { PhotoField } from "@/components/photo/PhotoField";
import { optionsOf } from "@/components/pools/optionsOf";
import { useDevice } from "@/contexts/DeviceContext";
import { MINUTE_MS } from "@/engine";
import { useSaveEntry } from "@/hooks/useEntries";
import { useNow } from "@/hooks/useNow";
import type { LogEntry, Pool } from "@/records/schemas";
import {
  entryDraftOf,
  entryForm,
  kindOf,
  startingValues,
  type EntryKind,
  type EntryStart,
  type EntryValues,
} from "@/services/entries/entryForm";
import type { Shelf } from "@/services/entries/portionForm";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { KindFields } from "./KindFields";

const KIND_NAMES: Record<EntryKind, string> = { note: "Note", chore: "Chore", chemical: "Chemical", drain: "Drain" };

interface EntryFormProps {
  shelf: Shelf & { pool: Pool };
  /** Null for a new entry, which begins as `kind` and `start` say. */
  entry: LogEntry | null;
  kind?: EntryKind;
  start?: EntryStart;
}

export function EntryForm({ shelf, entry, kind, start = entry ?? {} }: EntryFormProps) {
  const navigation = useNavigation();
  const { clock, network, DateTimeField } = useDevice();
  const toast = useToast();
  const now = useNow(MINUTE_MS);
  const saving = useSaveEntry(shelf.pool.id);
  const form = useForm<EntryValues>({
    defaultValues: startingValues(shelf, start, kind),
    resolver: (values, ...rest) => yupResolver(entryForm(shelf, values.kind, clock.now()))(values, ...rest),
  });
  const { control, handleSubmit, formState } = form;
  const time = useController({ control, name: "at" });
  const photo = useController({ control, name: "photoId" });
  const leave = useDiscardGuard(formState.isDirty);
  const close = () => leave(navigation.goBack);

  const save = handleSubmit((values) =>
    saving.mutate(entryDraftOf(shelf, start, values), {
      onSuccess() {
        toast({ message: network.isOnline() ? "Saved in History." : "Saved on this phone. Will sync when online." });
        close();
      },
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<TopBar close title={entry ? `Edit ${kindOf(entry)}` : "Add to history"} subtitle={shelf.pool.name} />}
        dock={
          <Button
            label="Save"
            busy={formState.isSubmitting || saving.isPending || saving.isSuccess}
            onPress={() => save()}
          />
        }
      >
        {!entry && <FormChoice control={control} name="kind" label="Kind" hideLabel options={optionsOf(KIND_NAMES)} />}
        <Panel>
          <KindFields shelf={shelf} start={start} />
        </Panel>
        <Panel>
          <DateTimeField
            label="When"
            mode="datetime"
            value={time.field.value ?? (entry ? new Date(entry.at) : now)}
            maximum={now}
            onChange={time.field.onChange}
            error={time.fieldState.error?.message}
          />
          <PhotoField photoId={photo.field.value} onChange={photo.field.onChange} />
        </Panel>
        {entry && <DeleteEntryButton entry={entry} onDeleted={close} />}
      </Screen>
    </FormProvider>
  );
}

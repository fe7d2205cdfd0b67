import { Button, useConfirm, useToast } from "@/components/kit";
import { useDeleteEntry } from "@/hooks/useEntries";
import type { LogEntry } from "@/records/schemas";
import { bearsOnPlan } from "@/services/entries/changes";

export function DeleteEntryButton({ entry, onDeleted }: { entry: LogEntry; onDeleted: () => void }) {
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteEntry();

  async function ask() {
    const message = bearsOnPlan(entry)
      ? "Your status and plan will be worked out again as if it never happened."
      : "It goes from your history on all your phones.";
    if (!(await confirm({ title: "Delete this entry?", message, confirmLabel: "Delete", danger: true }))) return;
    deletion.mutate(entry, {
      onSuccess() {
        toast({ message: "Entry deleted." });
        onDeleted();
      },
    });
  }

  return <Button variant="danger" icon="trash-outline" label="Delete entry" busy={deletion.isPending} onPress={ask} />;
}

import { readLocal, type LocalValue } from "@/database/localValues";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

/** A local value, undefined until it is read, and its setter. A new value shows while it is being saved. */
export function useLocalValue<Value>(local: LocalValue<Value>): [Value | undefined, (value: Value) => void] {
  const stored = useLogbookQuery(["local", local.key], ({ db }) => readLocal(db, local));
  const saving = useLogbookMutation((logbook, value: Value) => logbook.write((tx) => tx.setLocal(local, value)));
  return [saving.isPending ? saving.variables : stored.data, saving.mutate];
}

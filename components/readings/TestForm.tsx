import { useNavigation } from "@react-navigation/native";
import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Button, Screen, TopBar, useConfirm } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import type { ReadingKey } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useTestForm } from "@/hooks/useTestForm";
import { useDeleteTest } from "@/hooks/useTests";
import type { Test } from "@/records/schemas";
import type { TestEntry } from "@/services/waterTests/changes";
import { ReadingFields } from "./ReadingFields";
import { TestTime } from "./TestTime";

const DELETE_QUESTION = {
  title: "Delete this test?",
  message: "Its plan goes with it. Anything that you added stays in your history.",
  confirmLabel: "Delete",
  danger: true,
};

interface TestFormProps {
  entry: TestEntry;
  startAt?: ReadingKey;
  onSaved: () => void;
}

export function TestForm({ entry, startAt, onSaved }: TestFormProps) {
  const { test } = entry;
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const confirm = useConfirm();
  const { pool, editable } = useCurrentPool();
  const { control, submit, busy, leave } = useTestForm(pool, entry, onSaved);
  const deletion = useDeleteTest(() => leave(navigation.goBack));

  async function askToDelete(doomed: Test) {
    if (await confirm(DELETE_QUESTION)) deletion.mutate(doomed);
  }

  const header = (
    <TopBar
      close
      title={test ? "Edit test" : "Enter numbers"}
      subtitle={cramped ? "Only what you tested" : "Fill in only what you tested"}
      action={<TestTime control={control} disabled={!editable} />}
    />
  );
  const save = test ? (
    <Button label="Save changes" busy={busy} onPress={() => submit()} />
  ) : (
    <Button label="Save and see my plan" iconAfter="arrow-forward" busy={busy} onPress={() => submit()} />
  );
  return (
    <Screen header={header} dock={editable ? save : <ReadOnlyNotice />}>
      <ReadingFields control={control} entry={entry} startAt={startAt} />
      {test && editable && (
        <Button
          label="Delete test"
          icon="trash-outline"
          variant="danger"
          small
          busy={deletion.isPending}
          onPress={() => askToDelete(test)}
        />
      )}
    </Screen>
  );
}

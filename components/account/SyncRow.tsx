import { useState } from "react";
import { Button, Notice, Row, RowGroup, Sheet } from "@/components/kit";
import { MINUTE_MS, formatAge } from "@/engine";
import { useNow } from "@/hooks/useNow";
import { useSync, type SyncState } from "@/hooks/useSync";
import { RefusedRow } from "./RefusedRow";
import { describeSync, unsentInWords } from "./syncWording";

const LISTED_REFUSALS = 20;

export function SyncRow() {
  const [open, setOpen] = useState(false);
  const sync = useSync();
  const { summary, detail, icon, tint } = describeSync(sync);
  return (
    <>
      <Row compact icon={icon} title="Sync" value={summary} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Sync">
        <Notice tint={tint} icon={icon} title={summary} detail={detail} />
        <SyncFacts {...sync} />
        <Button label="Sync now" busy={sync.running} onPress={sync.syncNow} />
      </Sheet>
    </>
  );
}

function SyncFacts({ syncedAt, unsent, refusals }: SyncState) {
  const now = useNow(MINUTE_MS);
  return (
    <RowGroup>
      {refusals.slice(0, LISTED_REFUSALS).map((refusal) => (
        <RefusedRow key={refusal.id} refusal={refusal} now={now} />
      ))}
      <Row compact title="Waiting to send" value={unsentInWords(unsent)} />
      <Row compact title="Last synced" value={syncedAt ? formatAge(now.getTime() - Date.parse(syncedAt)) : "Never"} />
    </RowGroup>
  );
}

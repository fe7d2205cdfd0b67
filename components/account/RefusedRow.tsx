import { Row } from "@/components/kit";
import { useRefusedRecord } from "@/hooks/useSync";
import type { PushedKind } from "@/records/kinds";
import { timeOf } from "@/records/recordTime";
import { formatMoment } from "@/services/dates";
import type { Refusal } from "@/services/sync/push";

const RECORD_NAMES: Record<PushedKind, string> = {
  pools: "Pool",
  products: "Product",
  tests: "Test",
  photoChecks: "Photo",
  plans: "Plan",
  planSteps: "Plan step",
  logEntries: "History entry",
  reminders: "Reminder",
};

export function RefusedRow({ refusal, now }: { refusal: Refusal; now: Date }) {
  const record = useRefusedRecord(refusal);
  const when = record ? formatMoment(timeOf(record), now) : undefined;
  return <Row compact title={RECORD_NAMES[refusal.kind]} detail={refusal.reason} value={when} />;
}

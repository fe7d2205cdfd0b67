import { STATUS_TINTS } from "@/constants/colors";
import type { Status } from "@/engine";
import { Badge } from "./Badge";
import type { IconName } from "./Icon";

const SIGNS: Record<Status, { label: string; icon: IconName }> = {
  no_test: { label: "No test yet", icon: "moon" },
  good: { label: "Good", icon: "checkmark-circle" },
  attention: { label: "Needs attention", icon: "alert-circle" },
  act_now: { label: "Act now", icon: "warning" },
};

export function StatusBadge({ status }: { status: Status }) {
  return <Badge tint={STATUS_TINTS[status]} {...SIGNS[status]} />;
}

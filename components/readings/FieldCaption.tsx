import { Text } from "@/components/kit";
import { STATUS_TINTS } from "@/constants/colors";
import type { Level } from "@/engine";
import type { FieldFacts } from "@/services/waterTests/readingFields";

const LEVELS: Record<Level, string> = { low: "↓ Low", ok: "In range", high: "↑ High" };

/** The line under a reading: its error, how it stands, or what to aim for. */
export function FieldCaption({ facts: { reading, aim, verdict }, error }: { facts: FieldFacts; error?: string }) {
  if (error) {
    return (
      <Text variant="tag" tone="act" role="alert">
        {error}
      </Text>
    );
  }
  if (!aim) return <Text variant="hint">{reading === "fc" ? "Aim depends on CYA" : "Optional"}</Text>;
  if (!verdict) return <Text variant="hint">Aim for {aim}</Text>;
  return (
    <Text variant="hint">
      <Text variant="tag" tone={STATUS_TINTS[verdict.severity]}>
        {LEVELS[verdict.level]}
      </Text>
      {verdict.level === "ok" && reading !== "fc" ? ` · ${aim}` : ` · aim ${reading === "fc" ? "for " : ""}${aim}`}
    </Text>
  );
}

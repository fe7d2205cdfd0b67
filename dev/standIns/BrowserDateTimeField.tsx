import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { useState } from "react";
import { FieldFrame } from "@/components/kit";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/typography";
import type { DateTimeFieldProps } from "@/contexts/DeviceContext";
import { useTheme } from "@/contexts/ThemeContext";

export function BrowserDateTimeField({ label, mode, value, onChange, minimum, maximum, error }: DateTimeFieldProps) {
  const { colors, mode: colorScheme } = useTheme();
  // A half-typed date reads as "", and must not be overwritten while the owner is still typing.
  const [draft, setDraft] = useState<string | null>(null);
  const asText = (date: Date) => format(date, mode === "time" ? "HH:mm" : "yyyy-MM-dd'T'HH:mm");

  function type(text: string) {
    setDraft(text);
    const typed = new Date(mode === "time" ? `${format(value, "yyyy-MM-dd")}T${text}` : text);
    if (isValid(typed)) onChange(typed);
  }

  return (
    <FieldFrame label={label} error={error}>
      <input
        type={mode === "time" ? "time" : "datetime-local"}
        aria-label={label}
        aria-invalid={!!error}
        value={draft ?? asText(value)}
        min={minimum && asText(minimum)}
        max={maximum && asText(maximum)}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setDraft(null)}
        style={{
          boxSizing: "border-box",
          width: "100%",
          height: SIZE.control,
          paddingInline: SPACE.lg,
          border: `${SIZE.outline}px solid ${error ? colors.act : colors.edge}`,
          borderRadius: RADIUS.field,
          font: `${TYPE.button.fontSize}px ${TYPE.chat.fontFamily}`,
          color: colors.ink,
          background: colors.card,
          colorScheme,
        }}
      />
    </FieldFrame>
  );
}

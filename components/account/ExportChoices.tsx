import { Notice, Row, RowGroup } from "@/components/kit";
import { useExport } from "@/hooks/useAccountActions";

const CHOICES = [
  { format: "csv", icon: "grid-outline", title: "Share CSV", detail: "Opens in a spreadsheet" },
  { format: "json", icon: "code-slash-outline", title: "Share JSON", detail: "Every detail, for other programs" },
] as const;

export function ExportChoices() {
  const { mutate, isPending, isError, variables } = useExport();
  return (
    <>
      <RowGroup>
        {CHOICES.map(({ format, detail, ...row }) => (
          <Row
            key={format}
            {...row}
            tint="link"
            detail={isPending && variables === format ? "Getting it ready…" : detail}
            disabled={isPending}
            onPress={() => mutate(format)}
          />
        ))}
      </RowGroup>
      {isError && (
        <Notice
          tint="act"
          title="Couldn’t make the file"
          detail="Check that this phone has free space, and try again."
        />
      )}
    </>
  );
}

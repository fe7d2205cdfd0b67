import { useState } from "react";
import { Row, Sheet } from "@/components/kit";
import { ExportChoices } from "./ExportChoices";

export function ExportRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row compact icon="share-outline" title="Export" value="CSV or JSON" onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title="Export"
        lead="Every pool, test, addition, chore, note and coach message in one file. It works offline too."
      >
        <ExportChoices />
      </Sheet>
    </>
  );
}

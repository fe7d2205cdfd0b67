import { useState } from "react";
import { Row, RowGroup, Sheet } from "@/components/kit";
import type { FakeBilling } from "../standIns/fakeBilling";
import { PhoneSwitches } from "./PhoneSwitches";
import { ServerSwitches } from "./ServerSwitches";

/** A row for the end of Settings, which opens the stand-ins' switches. */
export function createDevPanel(billing: FakeBilling) {
  return function DevPanel() {
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    return (
      <>
        <RowGroup>
          <Row compact icon="construct-outline" title="Dev panel" onPress={() => setOpen(true)} />
        </RowGroup>
        <Sheet visible={isOpen} onClose={close} title="Dev panel">
          <ServerSwitches billing={billing} />
          <PhoneSwitches onLeave={close} />
        </Sheet>
      </>
    );
  };
}

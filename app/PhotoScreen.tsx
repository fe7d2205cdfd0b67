import { useState } from "react";
import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { IconButton, QueryView, Screen, TopBar } from "@/components/kit";
import { OtherChecks } from "@/components/photo/OtherChecks";
import { PhotoDock } from "@/components/photo/PhotoDock";
import { PhotoList } from "@/components/photo/PhotoList";
import { PhotoTips } from "@/components/photo/PhotoTips";
import { PhotoVerdict } from "@/components/photo/PhotoVerdict";
import { RescueOffer } from "@/components/photo/RescueOffer";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { MINUTE_MS } from "@/engine";
import { useNow } from "@/hooks/useNow";
import { useDeletePhotoCheck, useNewPhotoCheck, usePhotoChecks } from "@/hooks/usePhotoChecks";
import { checkToShow, showsAlgae } from "@/services/photos/checks";

export function PhotoScreen() {
  const { pool, editable } = useCurrentPool();
  const now = useNow(MINUTE_MS);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const checks = usePhotoChecks(pool.id);
  const picker = useNewPhotoCheck(pool.id, () => setOpenedId(null));
  const deletion = useDeletePhotoCheck();
  const shown = checkToShow(checks.data ?? [], openedId, now);

  const deleteButton = shown && editable && (
    <IconButton icon="trash-outline" label="Delete this photo" onPress={() => deletion.mutate(shown.id)} />
  );
  return (
    // Keyed, so that each photo opens scrolled to the top.
    <Screen
      key={shown?.id}
      header={<TopBar title="Photo check" subtitle={pool.name} action={deleteButton} />}
      dock={editable ? <PhotoDock picker={picker} hasResult={!!shown} /> : <ReadOnlyNotice />}
    >
      <QueryView query={checks}>
        {(recent) => (
          <>
            {shown ? <PhotoVerdict check={shown} editable={editable} now={now} /> : <PhotoTips />}
            {shown && editable && (showsAlgae(shown) ? <RescueOffer pool={pool} /> : <OtherChecks />)}
            <PhotoList checks={recent.filter((check) => check !== shown)} now={now} onOpen={setOpenedId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

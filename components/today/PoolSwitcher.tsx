import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, IconButton, Row, RowGroup, Sheet } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";
import { usePools } from "@/contexts/PoolsContext";
import { formatVolume } from "@/engine";
import { hasPlus } from "@/records/tiers";

/** For Plus, and after a downgrade too, since every pool stays readable. */
export function PoolSwitcher() {
  const navigation = useNavigation();
  const { tier, units } = useAccount();
  const { pools, current, select, canAdd, canEdit } = usePools();
  const [open, setOpen] = useState(false);
  const inUse = pools.filter(({ archived }) => !archived);
  if (!hasPlus(tier) && inUse.length < 2) return null;

  const closeAnd = (act: () => void) => () => {
    setOpen(false);
    act();
  };

  return (
    <>
      <IconButton icon="swap-horizontal" label="Switch pool" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Switch pool" onClose={() => setOpen(false)}>
        <RowGroup role="radiogroup" aria-label="Pool">
          {inUse.map(({ id, name, kind, volumeL }) => (
            <Row
              key={id}
              icon={kind === "hottub" ? "flame-outline" : "water-outline"}
              tint="link"
              title={name}
              detail={formatVolume(volumeL, units) + (canEdit(id) ? "" : " · Upgrade to edit")}
              role="radio"
              checked={id === current?.id}
              onPress={closeAnd(() => select(id))}
            />
          ))}
        </RowGroup>
        {canAdd && (
          <Button
            label="Add a pool or hot tub"
            icon="add"
            variant="outline"
            onPress={closeAnd(() => navigation.navigate("Setup"))}
          />
        )}
      </Sheet>
    </>
  );
}

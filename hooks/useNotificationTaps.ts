import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { usePools } from "@/contexts/PoolsContext";

/** Opens Today on the pool that a tapped notification is about. */
export function useNotificationTaps() {
  const { push } = useDevice();
  const { pools, select } = usePools();
  const navigation = useNavigation();

  const open = useEffectEvent((poolId: string) => {
    navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
    // A form with unsaved changes stays open, and must keep the pool that it was opened for.
    if (navigation.isFocused() && pools.some(({ id }) => id === poolId)) void select(poolId);
  });

  useEffect(() => push.onOpened(({ poolId }) => open(poolId)), [push]);
}

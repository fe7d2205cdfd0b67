import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { usePools } from "@/contexts/PoolsContext";
import { poolDraftOf, formValuesOf, unitsOfVolume } from "@/services/pools/drafts";
import { PART_FIELDS, type PoolPart } from "@/services/pools/poolForm";
import { likelyProducts } from "@/services/pools/presets";
import { typicalProduct } from "@/services/pools/productForm";
import { useDiscardGuard } from "./useDiscardGuard";
import { useAddPool } from "./usePoolChanges";
import { usePoolForm } from "./usePoolForm";

/** The form of a new pool, from the first question to saving it. */
export function useSetup() {
  const navigation = useNavigation();
  const account = useAccount();
  const { locale, newId } = useDevice();
  const { pools } = usePools();
  const [isFirst] = useState(pools.length === 0);
  // With its id chosen now, a double tap on Finish still makes one pool.
  const [id] = useState(newId);

  // The first pool's volume unit becomes the account's units, and the phone's region is the first guess at it.
  const country = locale.region();
  const likelyUnits = isFirst && country !== null && country !== "US" ? "metric" : account.units;
  const form = usePoolForm(formValuesOf({ country }, likelyUnits));
  const [volumeUnit, products] = useWatch({ control: form.control, name: ["volume.unit", "products"] });
  const units = isFirst ? unitsOfVolume(volumeUnit) : account.units;

  const leave = useDiscardGuard(!isFirst && form.formState.isDirty);
  const add = useAddPool();
  const suggested = useRef("[]");

  /** Ticks the sanitizer's main product, unless the owner has already made the shelf their own. */
  function suggestShelf() {
    const { kind, sanitizer, products: ticked } = form.getValues();
    if (JSON.stringify(ticked) !== suggested.current) return;
    const shelf = [typicalProduct(likelyProducts(kind, sanitizer)[0], units)];
    suggested.current = JSON.stringify(shelf);
    form.setValue("products", shelf);
  }

  async function firstRefused(parts: PoolPart[]) {
    for (const part of parts) {
      if (!(await form.trigger(PART_FIELDS[part], { shouldFocus: true }))) return part;
    }
  }

  function finish() {
    // After the first pool, the app opens Today by itself.
    const onSuccess = () => isFirst || leave(() => navigation.navigate("Tabs", { screen: "Today" }, { pop: true }));
    add.mutate({ draft: { ...poolDraftOf(form.getValues()), id }, units }, { onSuccess });
  }

  const productCount = products.length;
  return { form, units, isFirst, productCount, firstRefused, suggestShelf, finish, isSaving: add.isPending };
}

export type Setup = ReturnType<typeof useSetup>;

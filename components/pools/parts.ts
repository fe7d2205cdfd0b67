import type { ComponentType } from "react";
import type { IconName } from "@/components/kit";
import type { Units } from "@/engine";
import type { PoolPart } from "@/services/pools/poolForm";
import { BasicsFields } from "./BasicsFields";
import { CareFields } from "./CareFields";
import { PlaceFields } from "./PlaceFields";
import { ProductFields } from "./ProductFields";
import { SizeFields } from "./SizeFields";
import { TargetFields } from "./TargetFields";

/** Each part of the pool form. Setup and editing show the same fields. */
export const PARTS: Record<PoolPart, { title: string; icon: IconName; Fields: ComponentType<{ units: Units }> }> = {
  basics: { title: "Name and surface", icon: "pricetag-outline", Fields: BasicsFields },
  size: { title: "Volume", icon: "resize-outline", Fields: SizeFields },
  care: { title: "Sanitizer and equipment", icon: "water-outline", Fields: CareFields },
  place: { title: "Place", icon: "location-outline", Fields: PlaceFields },
  products: { title: "Products", icon: "flask-outline", Fields: ProductFields },
  targets: { title: "Targets", icon: "locate-outline", Fields: TargetFields },
};

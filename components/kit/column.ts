import type { ViewStyle } from "react-native";
import { SIZE } from "@/constants/layout";

/** Full width on a phone, and a centered column in a wider window. */
export const COLUMN = { width: "100%", maxWidth: SIZE.column, alignSelf: "center" } satisfies ViewStyle;

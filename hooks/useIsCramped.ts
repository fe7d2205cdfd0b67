import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 370;

/** True on a small phone or with large text, where things that sit side by side must stack or shrink. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

import { Path } from "react-native-svg";
import { STATUS_TINTS, type ColorName } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";
import type { Severity } from "@/engine";
import type { Dot, Plot } from "./plot";

interface DotsProps {
  dots: Dot[];
  size: number;
  fill: ColorName;
  ring?: ColorName;
}

const RING_WIDTH = 1.75;

/** Each dot is a line of next to no length with round ends, so that any number of them take two paths. */
function Dots({ dots, size, fill, ring = "card" }: DotsProps) {
  const { colors } = useTheme();
  if (dots.length === 0) return null;
  const path = dots.map(({ x, y }) => `M${x} ${y}h0.01`).join("");
  return (
    <>
      <Path d={path} strokeLinecap="round" stroke={colors[ring]} strokeWidth={size} />
      <Path d={path} strokeLinecap="round" stroke={colors[fill]} strokeWidth={size - 2 * RING_WIDTH} />
    </>
  );
}

export function Markers({ plot: { dots, crowded }, current }: { plot: Plot; current: Dot }) {
  const judged = (severity: Severity) => dots.filter(({ point }) => point.severity === severity);
  const { severity } = current.point;
  const size = crowded ? 8 : 13;
  return (
    <>
      {!crowded && <Dots dots={judged("good")} size={8} fill="card" ring="link" />}
      <Dots dots={judged("attention")} size={size} fill="attention" />
      <Dots dots={judged("act_now")} size={size} fill="act" />
      <Dots dots={[current]} size={15} fill={severity === "good" ? "link" : STATUS_TINTS[severity]} />
    </>
  );
}

import { Fragment } from "react";
import { SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/typography";
import { formatNumber, type Measure as Amount } from "@/engine";
import { Inline } from "../Inline";
import { Text } from "../Text";
import { DRAWINGS } from "./drawings";
import { lineUp } from "./lineUp";
import { Vessel } from "./Vessel";

interface MeasureProps {
  measure: Amount;
  /** The height of one vessel. Several shrink to fit `maxWidth`. */
  height?: number;
  maxWidth?: number;
}

/** The picture of an amount. It is decoration: the amount is always in words beside it. */
export function Measure({ measure, height = 66, maxWidth = 170 }: MeasureProps) {
  const drawing = DRAWINGS[measure.vessel];
  const vessels = lineUp(measure);
  // A "× 23" takes about the room of one more vessel.
  const slots = vessels.length + vessels.filter(({ times }) => times > 1).length;
  const slotWidth = (maxWidth - SPACE.xs * (slots - 1)) / slots;
  const fitted = Math.min(height, (slotWidth * drawing.height) / drawing.width);

  return (
    <Inline gap="xs" aria-hidden>
      {vessels.map(({ share, times }, index) => (
        <Fragment key={`${measure.vessel}-${index}`}>
          <Vessel drawing={drawing} share={share} height={fitted} />
          {times > 1 && (
            <Text variant={fitted > 2 * TYPE.heading.fontSize ? "heading" : "tag"}>×{formatNumber(times)}</Text>
          )}
        </Fragment>
      ))}
    </Inline>
  );
}

import { RADIUS, SIZE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { ring } from "./ring";

/** A field's box in each of its states, and the bare input inside it. */
export const useFieldStyles = themedStyles((colors) => ({
  box: {
    borderRadius: RADIUS.field,
    borderWidth: SIZE.outline,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  quiet: { borderColor: colors.well, backgroundColor: colors.well },
  focus: { ...ring(colors.link), boxShadow: `0 0 0 3px ${colors.wash}` },
  error: ring(colors.act),
  // The box shows the focus.
  input: { color: colors.ink, outlineStyle: "solid", outlineWidth: 0 },
}));

import { useIsCramped } from "@/hooks/useIsCramped";

/** Bob's size beside text, which gives way on a narrow phone or with large type. */
export const useBobSize = () => (useIsCramped() ? 84 : 116);

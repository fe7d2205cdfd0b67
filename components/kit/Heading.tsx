import type { ReactNode } from "react";
import { SIZE, SPACE } from "@/constants/layout";
import { useIsCramped } from "@/hooks/useIsCramped";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface HeadingProps {
  kicker?: string;
  title: string;
  action?: ReactNode;
}

/** The top of a tab. */
export function Heading({ kicker, title, action }: HeadingProps) {
  return (
    <Inline style={{ minHeight: SIZE.control, paddingLeft: SPACE.xs }}>
      <Stack gap="none" grow>
        {!!kicker && (
          <Text variant="kicker" numberOfLines={1}>
            {kicker}
          </Text>
        )}
        <Text variant={useIsCramped() ? "smallTitle" : "title"} role="heading" aria-level={1}>
          {title}
        </Text>
      </Stack>
      {action}
    </Inline>
  );
}

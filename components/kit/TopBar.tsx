import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { SIZE } from "@/constants/layout";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface TopBarProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  /** A cross in place of the back arrow, for a form. */
  close?: boolean;
  onBack?: () => void;
}

/** The bar never scrolls away, so large text must leave room under it. */
const LARGEST_SCALE = 1.3;

/** The top of a screen that opens over the tabs. */
export function TopBar({ title, subtitle, action, close, onBack, children }: TopBarProps) {
  const navigation = useNavigation();
  return (
    <Inline gap="md" style={{ minHeight: SIZE.control }}>
      {(onBack || navigation.canGoBack()) && (
        <IconButton
          icon={close ? "close" : "chevron-back"}
          label={close ? "Close" : "Back"}
          onPress={() => (onBack ?? navigation.goBack)()}
        />
      )}
      <Stack gap="none" grow>
        {!!title && (
          <Text variant="heading" role="heading" aria-level={1} numberOfLines={2} maxFontSizeMultiplier={LARGEST_SCALE}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="hint" numberOfLines={1} maxFontSizeMultiplier={LARGEST_SCALE}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {action && <Stack>{action}</Stack>}
    </Inline>
  );
}

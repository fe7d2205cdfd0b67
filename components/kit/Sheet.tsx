import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/constants/layout";
import { useIsCramped } from "@/hooks/useIsCramped";
import { ConfirmProvider } from "./ConfirmProvider";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { ModalCard, type ModalCardProps } from "./ModalCard";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface SheetProps extends ModalCardProps {
  /** A sentence under the title. */
  lead?: string;
  /** Buttons that stay in view while the rest scrolls. Without them, the sheet shows a close button. */
  footer?: ReactNode;
}

export function Sheet({ lead, footer, children, ...modal }: SheetProps) {
  return (
    <ModalCard {...modal} isSheet>
      {/* iOS shows a dialog over a sheet only if it is rendered inside that sheet. */}
      <ConfirmProvider>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Stack gap="xs">
            <Inline spread>
              <Text variant={useIsCramped() ? "smallTitle" : "title"} role="heading" aria-level={1}>
                {modal.title}
              </Text>
              {!footer && <IconButton icon="close" label="Close" variant="well" onPress={modal.onClose} />}
            </Inline>
            {!!lead && <Text>{lead}</Text>}
          </Stack>
          {children}
        </ScrollView>
        {footer && <Stack>{footer}</Stack>}
      </ConfirmProvider>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.xl },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl },
});

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Bob, Button, Inline, RowGroup, Stack, StatusBadge, Tappable, Text } from "@/components/kit";
import { SIZE, SPACE } from "@/constants/layout";
import { useAccount } from "@/contexts/AccountContext";
import { usePools } from "@/contexts/PoolsContext";
import { MINUTE_MS } from "@/engine";
import { useAssessment } from "@/hooks/useAssessment";
import { useNow } from "@/hooks/useNow";
import { useSelectPool } from "@/hooks/usePoolChanges";
import type { Pool } from "@/records/schemas";
import { describeLastTest, describePool } from "@/services/pools/wording";
import { useBobSize } from "./useBobSize";

export function PoolCard({ pool }: { pool: Pool }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { current, canEdit } = usePools();
  const select = useSelectPool();
  const assessment = useAssessment(pool);
  const now = useNow(MINUTE_MS);
  const size = useBobSize();
  const isCurrent = pool.id === current?.id;
  const editable = canEdit(pool.id);

  const open = () => select.mutate(pool.id, { onSuccess: () => navigation.navigate("Tabs", { screen: "Today" }) });
  const upgrade = () => navigation.navigate("Upgrade");

  return (
    <RowGroup selected={isCurrent} role="group" aria-label={pool.name}>
      <Tappable onPress={open} style={styles.face}>
        <Stack gap="xs" grow style={styles.words}>
          <Inline wrap style={styles.name}>
            <Text variant="heading" numberOfLines={3}>
              {pool.name}
            </Text>
            {isCurrent && (
              <Text variant="tag" tone="link">
                Current
              </Text>
            )}
          </Inline>
          <Text variant="hint">{describePool(pool, units)}</Text>
          <View style={styles.status}>{assessment && <StatusBadge status={assessment.status} />}</View>
        </Stack>
        <View style={{ width: size, height: size }}>{assessment && <Bob mood={assessment.status} size={size} />}</View>
      </Tappable>
      <Inline spread style={styles.foot}>
        <Text variant="hint">
          {assessment && (editable || assessment.lastTestAt ? describeLastTest(pool, assessment, now) : "Read-only")}
        </Text>
        <Button
          variant="link"
          label={editable ? "Edit" : "Details"}
          icon={editable ? "create-outline" : undefined}
          onPress={() => navigation.navigate("EditPool", { poolId: pool.id })}
        />
      </Inline>
      {!editable && (
        <Inline spread style={styles.foot}>
          <Text variant="hint">Nothing is deleted</Text>
          <Button variant="link" label="Upgrade to edit" icon="lock-closed-outline" onPress={upgrade} />
        </Inline>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingVertical: 10 },
  words: { paddingVertical: 6 },
  name: { rowGap: 0 },
  status: { minHeight: 28, marginTop: SPACE.xs },
  foot: { minHeight: SIZE.control, paddingVertical: SPACE.xs },
});

import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { Notice, Row, RowGroup, Screen, Text, TopBar } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";
import { usePools } from "@/contexts/PoolsContext";
import type { StockedPool } from "@/services/pools/changes";
import type { PoolPart } from "@/services/pools/poolForm";
import { describeParts, describePool } from "@/services/pools/wording";
import { PARTS } from "./parts";
import { RemovalRows } from "./RemovalRows";

const ORDER: PoolPart[] = ["basics", "size", "care", "products", "targets", "place"];

/** What is known of a pool, a row for each part. */
export function PoolOverview({ pool, onEdit }: { pool: StockedPool; onEdit: (part: PoolPart) => void }) {
  const { units } = useAccount();
  const editable = usePools().canEdit(pool.id) && !pool.archived;
  const details = describeParts(pool, units);
  // The owner's own targets are for chlorine and salt.
  const parts = ORDER.filter((part) => part !== "targets" || pool.sanitizer !== "bromine");

  return (
    <Screen header={<TopBar title={pool.name} subtitle={describePool(pool, units)} />}>
      {pool.archived && <Notice tint="neutral" icon="archive" title="Archived" detail="Its history is kept." />}
      {!pool.archived && !editable && <ReadOnlyNotice />}
      <RowGroup>
        {parts.map((part) => (
          <Row
            key={part}
            icon={PARTS[part].icon}
            tint={editable ? "link" : "neutral"}
            title={PARTS[part].title}
            detail={details[part]}
            onPress={editable ? () => onEdit(part) : undefined}
          />
        ))}
      </RowGroup>
      {editable && (
        <Text variant="hint" center>
          A change updates the steps you haven’t done yet. History keeps what you really poured.
        </Text>
      )}
      <RemovalRows pool={pool} />
    </Screen>
  );
}

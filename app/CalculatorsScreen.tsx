import { CALCULATORS, calculatorsFor } from "@/components/calculators/catalog";
import { Row, RowGroup, Screen, Text, TopBar } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import type { ScreenProps } from "./navigation/routes";

export function CalculatorsScreen({ navigation }: ScreenProps<"Calculators">) {
  const { pool } = useCurrentPool();
  return (
    <Screen header={<TopBar title="Calculators" subtitle={pool.name} />}>
      <RowGroup>
        {calculatorsFor(pool).map((kind) => {
          const { icon, title, detail } = CALCULATORS[kind];
          const open = () => navigation.navigate("Calculator", { kind });
          return <Row key={kind} icon={icon} tint="link" title={title} detail={detail} onPress={open} />;
        })}
      </RowGroup>
      <Text variant="hint" center>
        Each starts from your latest readings. Trying other numbers changes nothing in your history.
      </Text>
    </Screen>
  );
}

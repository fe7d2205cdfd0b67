import { CALCULATORS } from "@/components/calculators/catalog";
import { QueryView, Screen, TopBar } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { formatVolume } from "@/engine";
import { useSituation } from "@/hooks/useSituation";
import type { ScreenProps } from "./navigation/routes";

export function CalculatorScreen({ route }: ScreenProps<"Calculator">) {
  const { pool } = useCurrentPool();
  const { units } = useAccount();
  const situation = useSituation(pool);
  const { title, Form } = CALCULATORS[route.params.kind];
  return (
    <Screen header={<TopBar title={title} subtitle={`${pool.name} · ${formatVolume(pool.volumeL, units)}`} />}>
      <QueryView query={situation}>
        {/* Once a dose or a drain is logged, the form starts again from the water that it leaves. */}
        {(data) => <Form key={data.additions.length + data.drains.length} situation={data} />}
      </QueryView>
    </Screen>
  );
}

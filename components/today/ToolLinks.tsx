import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup } from "@/components/kit";

const TOOLS = [
  { route: "Calculators", icon: "calculator-outline", title: "Calculators", detail: "Volume, doses, drains and more" },
  { route: "Rescue", icon: "leaf-outline", title: "Algae rescue", detail: "Clear green water in five stages" },
  {
    route: "WeeklyReport",
    icon: "newspaper-outline",
    title: "Weekly report",
    detail: "How the water did, week by week",
  },
] as const;

/** A running rescue has its own card above. */
export function ToolLinks({ rescueRunning }: { rescueRunning: boolean }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {TOOLS.filter(({ route }) => route !== "Rescue" || !rescueRunning).map(({ route, ...row }) => (
        <Row key={route} {...row} tint="link" onPress={() => navigation.navigate(route)} />
      ))}
    </RowGroup>
  );
}

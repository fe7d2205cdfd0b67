import { ChecklistProgress } from "@/components/checklist/ChecklistProgress";
import { ChecklistTasks } from "@/components/checklist/ChecklistTasks";
import { ReadOnlyNotice } from "@/components/history/ReadOnlyNotice";
import { QueryView, Row, RowGroup, Screen, SectionLabel, TopBar } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useChecklist } from "@/hooks/useChecklist";
import type { ScreenProps } from "./navigation/routes";

export function ChecklistScreen({ navigation }: ScreenProps<"Checklist">) {
  const { pool, editable } = useCurrentPool();
  const checklist = useChecklist(pool);
  return (
    <Screen header={<TopBar title="Checklist" subtitle={pool.name} />}>
      <QueryView query={checklist}>
        {({ tasks, loggedAt }) => (
          <>
            {editable ? <ChecklistProgress tasks={tasks} loggedAt={loggedAt} /> : <ReadOnlyNotice />}
            <ChecklistTasks tasks={tasks} />
            <SectionLabel>Something looks wrong?</SectionLabel>
            <RowGroup>
              <Row
                icon="flask-outline"
                title="The water is cloudy"
                detail="Only a test shows whether it’s safe"
                onPress={() => navigation.navigate("EnterNumbers")}
              />
              <Row
                icon="medkit-outline"
                title="The water is green"
                detail="Open the free algae rescue"
                onPress={() => navigation.navigate("Rescue")}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

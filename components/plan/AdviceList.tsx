import { Row, RowGroup, SectionLabel } from "@/components/kit";
import type { PlanView } from "@/services/plan/view";

export function AdviceList({ plan: { plan, expired } }: { plan: PlanView }) {
  const advice = plan.summary?.advice ?? [];
  if (expired || advice.length === 0) return null;
  return (
    <>
      <SectionLabel>Good to know</SectionLabel>
      <RowGroup>
        {advice.map(({ title, text }) => (
          <Row key={title} icon="bulb-outline" tint="link" title={title} detail={text} />
        ))}
      </RowGroup>
    </>
  );
}

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { Button, FieldFrame, Inline } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";

interface ActionGroupProps {
  label: string;
  /** By each button's name. */
  actions: Record<string, () => Promise<unknown>>;
}

/** A row of buttons that change the world outside the app. A sync follows each, so that the app sees it. */
export function ActionGroup({ label, actions }: ActionGroupProps) {
  const { sync } = useAccount();
  const queryClient = useQueryClient();
  const { mutate, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    async onSuccess() {
      // It fails whenever a fault is switched on, and Settings then says so.
      await sync.records().catch(() => {});
      await queryClient.invalidateQueries();
    },
    meta: { showsOwnError: true },
  });

  return (
    <FieldFrame label={label} error={error?.message}>
      <Inline wrap>
        {Object.entries(actions).map(([name, action]) => (
          <Button key={name} variant="well" small label={name} onPress={() => mutate(action)} />
        ))}
      </Inline>
    </FieldFrame>
  );
}

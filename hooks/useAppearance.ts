import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useDevice } from "@/contexts/DeviceContext";
import type { Appearance } from "@/contexts/ThemeContext";

// It belongs to the phone and is needed before sign-in, so it is not in an account's database.
const KEY = "appearance";

/** Light, dark or the phone's choice, undefined until it is read, and its setter. */
export function useAppearance(): [Appearance | undefined, (appearance: Appearance) => void] {
  const { secrets } = useDevice();
  const queryClient = useQueryClient();
  const stored = useQuery({
    queryKey: [KEY],
    queryFn: () => secrets.get(KEY) as Promise<Appearance | null>,
    staleTime: Infinity,
    retry: false,
  });
  const { mutate } = useMutation({
    mutationFn: (appearance: Appearance) => secrets.set(KEY, appearance),
    onSuccess: (_, appearance) => queryClient.setQueryData([KEY], appearance),
  });
  return [stored.isFetched ? (stored.data ?? "system") : undefined, mutate];
}

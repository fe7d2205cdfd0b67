import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";
import { logbookQueriesSettled, logbookQuery } from "@/contexts/logbookQueries";
import type { Logbook } from "@/services/logbook";

export const useLogbook = () => useAccount().logbook;

/** Reads from the phone's database, and reads again after any write or pull. */
export function useLogbookQuery<Data>(
  key: QueryKey,
  read: (logbook: Logbook) => Promise<Data>,
  options: Omit<UseQueryOptions<Data>, "queryKey" | "queryFn"> = {},
) {
  const { logbook, user } = useAccount();
  return useQuery<Data>({ ...logbookQuery(user.id, key), queryFn: () => read(logbook), ...options });
}

/** Runs a use case, offline too. It stays pending until the open screens have read what it wrote. */
export function useLogbookMutation<Result, Input = void>(
  run: (logbook: Logbook, input: Input) => Promise<Result>,
  options: Omit<UseMutationOptions<Result, Error, Input>, "mutationFn"> = {},
) {
  const logbook = useLogbook();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: "always",
    async mutationFn(input: Input) {
      const result = await run(logbook, input);
      await logbookQueriesSettled(queryClient);
      return result;
    },
    ...options,
  });
}

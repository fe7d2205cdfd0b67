import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { Loading } from "./Loading";

interface QueryViewProps<Data> {
  /** A react-query result. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** An empty list counts as empty unless this says otherwise. */
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Shows a query's data, or else its loading, error or empty state. Data in hand outlasts a failed refresh. */
export function QueryView<Data>({ query, isEmpty = isEmptyList, empty, children }: QueryViewProps<Data>) {
  const { data } = query;
  if (data === undefined) return query.isError ? <ErrorState onRetry={query.refetch} /> : <Loading />;
  return empty && isEmpty(data) ? empty : children(data);
}

import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { isGone } from "@/services/api/errors";

import { FailureView } from "./FailureView";
import { RowSkeletons } from "./RowSkeletons";

type QueryViewProps<T> = {
  query: Pick<UseQueryResult<T>, "data" | "error" | "fetchStatus"> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** A query's data, or why there is none. Saved data outlasts a failed refresh, but not a 404. */
export function QueryView<T>({
  query: { data, error, fetchStatus, refetch },
  skeleton = <RowSkeletons />,
  children,
}: QueryViewProps<T>): ReactNode {
  if (data !== undefined && !isGone(error)) return children(data);
  const stuck = fetchStatus === "paused" || (error !== null && fetchStatus === "idle");
  return stuck ? <FailureView error={error} onRetry={refetch} /> : skeleton;
}

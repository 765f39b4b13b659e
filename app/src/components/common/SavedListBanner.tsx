import type { ReactElement } from "react";

import type { PagedQuery } from "@/services/query/usePagedQuery";

import { OfflineBanner } from "./OfflineBanner";

type SavedListBannerProps<P> = { query: PagedQuery<P>; onRetry?: () => unknown };

/** Stands above a list that shows saved items because it could not be refreshed. */
export function SavedListBanner<P>({
  query,
  onRetry = query.refetchFromStart,
}: SavedListBannerProps<P>): ReactElement | null {
  if (!query.data) return null;
  return <OfflineBanner unreachable={query.isRefetchError} onRetry={onRetry} />;
}

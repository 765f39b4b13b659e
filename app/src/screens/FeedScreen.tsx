import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";

import { SavedListBanner } from "@/components/common/SavedListBanner";
import { Screen } from "@/components/common/Screen";
import { TabList } from "@/components/common/TabList";
import { EmptyFeed } from "@/features/feed/components/EmptyFeed";
import { FeedCard } from "@/features/feed/components/FeedCard";
import { FeedControls } from "@/features/feed/components/FeedControls";
import { FeedSkeleton } from "@/features/feed/components/FeedSkeleton";
import { feedFilterSchema } from "@/features/feed/feedFilter";
import { useFeed } from "@/features/feed/hooks/useFeed";
import { SearchButton } from "@/features/search/components/SearchButton";
import { useRouteFilter } from "@/navigation/useRouteFilter";

function renderCard(lift: LiftSummary): ReactElement {
  return <FeedCard lift={lift} />;
}

export function FeedScreen(): ReactElement {
  const filtering = useRouteFilter(feedFilterSchema);
  const feed = useFeed(filtering.filter);
  return (
    <Screen kind="tab" title="Feed" scroll={false} action={<SearchButton />}>
      <FeedControls {...filtering} />
      <SavedListBanner query={feed} />
      <TabList
        // Another filter is another list, which starts at its top.
        key={JSON.stringify(filtering.filter)}
        query={feed}
        keyOf={(lift) => lift.id}
        renderItem={renderCard}
        skeleton={<FeedSkeleton />}
        empty={<EmptyFeed {...filtering} />}
      />
    </Screen>
  );
}

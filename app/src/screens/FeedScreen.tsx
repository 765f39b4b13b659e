import type { ReactElement } from "react";

import { OfflineBanner } from "@/components/common/OfflineBanner";
import { Screen } from "@/components/common/Screen";
import { TabList } from "@/components/common/TabList";
import { IconButton } from "@/components/ui/icon-button";
import { EmptyFeed } from "@/features/feed/components/EmptyFeed";
import { FeedCard } from "@/features/feed/components/FeedCard";
import { FeedControls } from "@/features/feed/components/FeedControls";
import { FeedSkeleton } from "@/features/feed/components/FeedSkeleton";
import { feedFilterSchema } from "@/features/feed/feedFilter";
import { useFeed } from "@/features/feed/hooks/useFeed";
import type { TabProps } from "@/navigation/routes";
import { useRouteFilter } from "@/navigation/useRouteFilter";

export function FeedScreen({ navigation }: TabProps<"Feed">): ReactElement {
  const filtering = useRouteFilter(feedFilterSchema);
  const feed = useFeed(filtering.filter);
  return (
    <Screen
      kind="tab"
      title="Feed"
      scroll={false}
      action={
        <IconButton icon="search" label="Search" onPress={() => navigation.navigate("Search")} />
      }
    >
      <FeedControls {...filtering} />
      {feed.data && (
        <OfflineBanner unreachable={feed.isRefetchError} onRetry={feed.refetchFromStart} />
      )}
      <TabList
        // Another filter is another list, which starts at its top.
        key={JSON.stringify(filtering.filter)}
        query={feed}
        keyOf={(lift) => lift.id}
        renderItem={(lift) => <FeedCard lift={lift} />}
        skeleton={<FeedSkeleton />}
        empty={<EmptyFeed {...filtering} />}
      />
    </Screen>
  );
}

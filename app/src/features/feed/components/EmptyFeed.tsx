import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { useRecordAction } from "@/navigation/useRecordAction";
import type { FilterProps } from "@/navigation/useRouteFilter";

import { ANYWHERE, type FeedFilter } from "../feedFilter";

export function EmptyFeed({ filter, onChange }: FilterProps<FeedFilter>): ReactElement {
  const navigation = useNavigation();
  const recordAction = useRecordAction();
  const followed = filter.scope === "followed";

  if (filter.country || filter.town) {
    return (
      <EmptyView
        icon="map-pin"
        message={`No one ${followed ? "you follow " : ""}has posted a lift from there yet.`}
        action={{ label: "Clear filters", onPress: () => onChange(ANYWHERE) }}
      />
    );
  }
  if (followed) {
    return (
      <EmptyView
        icon="users"
        message="Follow athletes or switch to Discover."
        action={{ label: "Find athletes", onPress: () => navigation.navigate("Search") }}
      />
    );
  }
  return (
    <EmptyView
      icon="video"
      message="No one has posted a public lift yet. Be the first."
      action={recordAction}
    />
  );
}

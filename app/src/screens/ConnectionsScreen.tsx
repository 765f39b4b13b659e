import type { ReactElement } from "react";

import { AthleteRow } from "@/components/common/AthleteRow";
import { EmptyView } from "@/components/common/EmptyView";
import { PagedList } from "@/components/common/PagedList";
import { Screen } from "@/components/common/Screen";
import { Segments } from "@/components/ui/segments";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useAthlete } from "@/features/athletes/hooks/useAthlete";
import { useConnections } from "@/features/athletes/hooks/useConnections";
import type { ScreenProps } from "@/navigation/routes";

const LISTS = [
  { value: "followers", label: "Followers" },
  { value: "following", label: "Following" },
] as const;

const WHEN_EMPTY = { followers: "No followers yet.", following: "Not following anyone yet." };

export function ConnectionsScreen({ route, navigation }: ScreenProps<"Connections">): ReactElement {
  const { userId, list } = route.params;
  const own = useAccount().id === userId;
  const { data: athlete } = useAthlete(userId);
  const connections = useConnections(userId, list);
  const search = { label: "Find athletes", onPress: () => navigation.navigate("Search") };

  return (
    <Screen title={athlete?.displayName ?? "Athlete"} scroll={false}>
      <Segments
        label="List"
        options={LISTS}
        value={list}
        onChange={(chosen) => navigation.setParams({ list: chosen })}
        className="m-4 mb-2"
      />
      <PagedList
        key={list}
        query={connections}
        keyOf={({ id }) => id}
        renderItem={(other) => (
          <AthleteRow
            athlete={other}
            onPress={() => navigation.push("Athlete", { userId: other.id })}
          />
        )}
        empty={
          <EmptyView icon="users" message={WHEN_EMPTY[list]} action={own ? search : undefined} />
        }
      />
    </Screen>
  );
}

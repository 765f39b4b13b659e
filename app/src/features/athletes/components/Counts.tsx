import { useNavigation } from "@react-navigation/native";
import type { Athlete } from "@sidejudge/core";
import type { ReactElement } from "react";

import { StatTiles } from "@/components/common/StatTiles";
import { formatCount } from "@/lib/format";

function shownCount(count: number | undefined): string {
  return count === undefined ? "–" : formatCount(count);
}

type CountsProps = {
  userId: string;
  /** Missing until the profile has loaded. */
  athlete: Athlete | undefined;
};

export function Counts({ userId, athlete }: CountsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StatTiles
      tiles={[
        { label: "Lifts", value: shownCount(athlete?.liftCount) },
        {
          label: "Followers",
          value: shownCount(athlete?.followerCount),
          onPress: () => navigation.navigate("Connections", { userId, list: "followers" }),
        },
        {
          label: "Following",
          value: shownCount(athlete?.followingCount),
          onPress: () => navigation.navigate("Connections", { userId, list: "following" }),
        },
      ]}
    />
  );
}

import type { Athlete } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { Button } from "@/components/ui/button";

import { Bests } from "./Bests";
import { Counts } from "./Counts";
import { Identity } from "./Identity";
import { LiftGrid } from "./LiftGrid";
import { useFollow } from "../hooks/useFollow";

type AthleteProfileProps = { athlete: Athlete; onRefresh: () => Promise<unknown> };

/** Another athlete, as far as the viewer may see them. */
export function AthleteProfile({ athlete, onRefresh }: AthleteProfileProps): ReactElement {
  const { shown, toggle } = useFollow(athlete);
  const nothingSeen = athlete.followed
    ? "No posted lifts yet."
    : "No public lifts yet. Followers may see more.";
  return (
    <LiftGrid
      userId={athlete.id}
      onRefresh={onRefresh}
      empty={<EmptyView icon="video" message={nothingSeen} />}
    >
      <Identity athlete={athlete} />
      <View className="gap-2">
        <Counts userId={athlete.id} athlete={shown} />
        {shown.followed ? (
          <Button variant="outline" icon="user-check" label="Unfollow" onPress={toggle} />
        ) : (
          <Button icon="user-plus" label="Follow" onPress={toggle} />
        )}
      </View>
      <Bests bests={athlete.bests} />
    </LiftGrid>
  );
}

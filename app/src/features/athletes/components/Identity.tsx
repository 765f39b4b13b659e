import type { Athlete } from "@sidejudge/core";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatPlace } from "@/lib/format";
import { useOpenGymBoard } from "@/navigation/useOpenGymBoard";

type IdentityProps = {
  athlete: Pick<Athlete, "displayName" | "avatarUrl" | "country" | "town" | "gym">;
};

export function Identity({ athlete }: IdentityProps): ReactElement {
  const openGymBoard = useOpenGymBoard();
  const { gym } = athlete;
  return (
    <View className="flex-row items-center gap-4">
      <Avatar athlete={athlete} size={76} />
      <View className="flex-1 gap-1">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          className="text-[22px] tracking-[-0.6px]"
        >
          {athlete.displayName}
        </Text>
        <Text variant="detail">{formatPlace(athlete)}</Text>
        {gym && (
          <Pressable
            role="button"
            aria-label={`${gym.name} leaderboard`}
            onPress={() => openGymBoard(gym.id)}
            className="-my-2.5 min-h-11 flex-row items-center gap-1.5 active:opacity-60"
          >
            <Icon name="map-pin" size={14} tone="lime" />
            <Text numberOfLines={1} className="shrink font-strong">
              {gym.name}
            </Text>
            <Icon name="chevron-right" size={14} tone="label" />
          </Pressable>
        )}
      </View>
    </View>
  );
}

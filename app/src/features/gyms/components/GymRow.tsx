import type { Gym } from "@sidejudge/core";
import type { ReactElement } from "react";

import { IconDisc } from "@/components/common/IconDisc";
import { MediaRow } from "@/components/common/MediaRow";
import { formatPlace, joinDetails } from "@/lib/format";

export function GymRow({ gym, onPress }: { gym: Gym; onPress: () => void }): ReactElement {
  return (
    <MediaRow
      leading={<IconDisc icon="map-pin" />}
      title={gym.name}
      detail={joinDetails("Gym", formatPlace(gym))}
      onPress={onPress}
    />
  );
}

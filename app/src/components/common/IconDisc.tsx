import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import type { Tone } from "@/lib/theme";

type IconDiscProps = { icon: IconName; tone?: Tone; size?: number };

/** Stands where an avatar would, for what is not a person. */
export function IconDisc({ icon, tone, size = 44 }: IconDiscProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border border-line bg-well"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.42)} tone={tone} />
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { initialsOf } from "@/lib/format";

import { ServerImage } from "./ServerImage";

type AvatarProps = {
  athlete: { displayName: string; avatarUrl: string | null };
  size?: number;
};

/** The picture lies over the initials, which show while it loads or where it cannot. */
export function Avatar({ athlete, size = 44 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-firm bg-raised"
      style={{ width: size, height: size }}
    >
      <Text
        variant="number"
        tone="lime"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {initialsOf(athlete.displayName)}
      </Text>
      {athlete.avatarUrl ? <ServerImage path={athlete.avatarUrl} borderRadius={size / 2} /> : null}
    </View>
  );
}

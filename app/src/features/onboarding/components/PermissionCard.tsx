import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { IconDisc } from "@/components/common/IconDisc";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import type { PermissionKind, PermissionStatus } from "@/services/device/permissions.types";

type Explanation = { icon: IconName; title: string; why: string; without: string };

const EXPLANATIONS: Record<PermissionKind, Explanation> = {
  camera: {
    icon: "video",
    title: "Camera",
    why: "Films your set and tracks your joints, to call depth and lockout.",
    without: "Without it you can follow other lifters, but not record.",
  },
  microphone: {
    icon: "mic",
    title: "Microphone",
    why: "Records the sound of your set with the video.",
    without: "Your videos will be silent. They are judged all the same.",
  },
  photos: {
    icon: "image",
    title: "Photo library",
    why: "Saves a copy of each lift that you submit. Sidejudge does not read your photos.",
    without: Platform.select({
      web: "A browser has no photo library, so the copy goes to your downloads.",
      default: "Your lifts are still logged, without that copy.",
    }),
  },
};

type PermissionCardProps = {
  kind: PermissionKind;
  status: PermissionStatus | undefined;
  onAsk?: () => void;
};

export function PermissionCard({ kind, status, onAsk }: PermissionCardProps): ReactElement {
  const { icon, title, why, without } = EXPLANATIONS[kind];
  const granted = status === "granted";
  return (
    <Card role="group" aria-label={title} accent={granted}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc icon={icon} tone={granted ? "lime" : "ink"} />
        <Text variant="row" className="grow">
          {title}
        </Text>
        {status === "undetermined" && onAsk && (
          <Button variant="outline" label="Allow" aria-label={`Allow ${title}`} onPress={onAsk} />
        )}
        {granted && <Tag tone="lime" icon="check" label="Allowed" />}
        {status === "denied" && <Tag tone="amber" label="Refused" />}
        {status === "unavailable" && <Tag label="Unavailable" />}
      </View>
      <Text>{why}</Text>
      {(status === "denied" || status === "unavailable") && <Text tone="muted">{without}</Text>}
    </Card>
  );
}

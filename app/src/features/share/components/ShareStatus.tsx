import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Remark } from "@/features/analysis/components/Remark";
import { formatProgress } from "@/lib/format";
import { useOnline } from "@/services/device/connectivity";
import { shareSheet } from "@/services/device/sharing";

type ShareStatusProps = {
  ready: boolean;
  progress: number;
  error: Error | null;
  onRetry: () => void;
};

export function ShareStatus({ ready, progress, error, onRetry }: ShareStatusProps): ReactElement {
  const online = useOnline();
  if (ready) {
    return (
      <Text role="status" tone="muted" className="text-center">
        {shareSheet() === "none"
          ? "Ready. This browser has no share sheet, so download the video and post it from your files."
          : "Ready, in the size that TikTok and Instagram take."}
      </Text>
    );
  }
  if (!online) {
    return (
      <Remark
        icon="wifi-off"
        tone="amber"
        title="You're offline"
        text="The card goes onto the video when you reconnect. You can share it alone now."
      />
    );
  }
  if (error) {
    return (
      <Remark icon="alert-circle" tone="red" title="That didn't work" text={error.message}>
        <Button variant="outline" label="Retry" onPress={onRetry} />
      </Remark>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label">Making your video</Text>
        <Text variant="detail" tone="lime">
          {formatProgress(progress)}
        </Text>
      </View>
      <ProgressBar label="Making your video" value={progress} />
    </View>
  );
}

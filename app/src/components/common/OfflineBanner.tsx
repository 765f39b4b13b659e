import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/services/device/connectivity";

type OfflineBannerProps = {
  /** Shows the banner also where the device has a network but the server does not answer. */
  unreachable?: boolean;
  /** Offered only then: a network that comes back refreshes the screen by itself. */
  onRetry?: () => unknown;
};

export function OfflineBanner({
  unreachable = false,
  onRetry,
}: OfflineBannerProps): ReactElement | null {
  const online = useOnline();
  if (online && !unreachable) return null;
  return (
    <View
      role="status"
      className="mx-4 my-2 min-h-9 flex-row items-center gap-2 rounded-inner border border-amber/30 bg-amber/10 px-3 py-1.5"
    >
      <Icon name="wifi-off" size={14} tone="amber" />
      <Text tone="amber" className="flex-1 text-[13px]">
        {online ? "Can't reach the server." : "You're offline."} Showing what was saved.
      </Text>
      {online && onRetry && (
        <Button variant="ghost" label="Retry" className="-my-1.5 -mr-3" onPress={onRetry} />
      )}
    </View>
  );
}

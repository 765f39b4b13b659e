import type { ReactElement } from "react";
import { View } from "react-native";

import { IconDisc } from "@/components/common/IconDisc";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { permissions } from "@/services/device/permissions";
import type { PermissionStatus } from "@/services/device/permissions.types";

const IN_SETTINGS = "Turn on Camera for Sidejudge in your phone's settings.";
const IN_BROWSER =
  "A page cannot open the browser's settings. Tap the icon beside the address, allow the camera for this site, and try again.";
const NO_CAMERA =
  "The browser offers no camera here. Check that one is connected and free, and that the address starts with https.";

type CameraRefusedProps = { status: PermissionStatus; onRetry: () => void };

export function CameraRefused({ status, onRetry }: CameraRefusedProps): ReactElement {
  const { openSettings } = permissions;
  const remedy = openSettings ? IN_SETTINGS : IN_BROWSER;
  return (
    <View className="w-full max-w-[360px] grow justify-center gap-6 self-center">
      <View className="items-center gap-3">
        <IconDisc icon="camera-off" size={64} />
        <Text role="heading" aria-level={2} variant="panel" className="text-center">
          Sidejudge needs the camera
        </Text>
        <Text className="text-center">
          It films your set and tracks your joints to call depth and lockout. Nothing leaves this
          device until you submit.
        </Text>
        <Text tone="muted" className="text-center">
          {status === "denied" ? remedy : NO_CAMERA}
        </Text>
      </View>
      {openSettings ? (
        <Button size="large" icon="settings" label="Open settings" onPress={openSettings} />
      ) : (
        <Button size="large" label="Try again" onPress={onRetry} />
      )}
    </View>
  );
}

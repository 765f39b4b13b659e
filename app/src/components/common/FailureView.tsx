import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { isGone, messageOf } from "@/services/api/errors";
import { useOnline } from "@/services/device/connectivity";

import { EmptyView } from "./EmptyView";

type Explanation = { icon: IconName; title: string; message: string };

function explain(error: unknown, online: boolean): Explanation {
  if (isGone(error)) return { icon: "eye-off", title: "Not available", message: messageOf(error) };
  if (online) return { icon: "alert-circle", title: "That didn't load", message: messageOf(error) };
  return {
    icon: "wifi-off",
    title: "You're offline",
    message: "This loads when you reconnect. You can still record lifts.",
  };
}

type FailureViewProps = { error: unknown; onRetry: () => unknown };

export function FailureView({ error, onRetry }: FailureViewProps): ReactElement {
  const online = useOnline();
  return (
    <View role="alert">
      <EmptyView
        {...explain(error, online)}
        action={isGone(error) ? undefined : { label: "Retry", onPress: onRetry }}
      />
    </View>
  );
}

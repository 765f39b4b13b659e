import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { useGoBack } from "@/navigation/useGoBack";
import { ApiError, isGone, messageOf } from "@/services/api/errors";
import { useOnline } from "@/services/device/connectivity";

import { EmptyView } from "./EmptyView";

type Explanation = { icon: IconName; title: string; message: string };

function leadsNowhere(error: unknown): boolean {
  return isGone(error) || (error instanceof ApiError && "id" in error.fields);
}

function explain(error: unknown, online: boolean): Explanation {
  if (leadsNowhere(error)) {
    const hint = isGone(error)
      ? "This page is gone, or is not shared with you."
      : "A part of the link may be missing.";
    return { icon: "eye-off", title: "Not available", message: `${messageOf(error)} ${hint}` };
  }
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
  const goBack = useGoBack();
  return (
    <View role="alert">
      <EmptyView
        {...explain(error, online)}
        action={
          leadsNowhere(error)
            ? { label: "Go back", onPress: goBack }
            : { label: "Retry", onPress: onRetry }
        }
      />
    </View>
  );
}

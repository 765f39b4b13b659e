import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { LeaveGuard } from "@/components/common/LeaveGuard";
import { ShareButton } from "@/features/share/components/ShareButton";

import type { Setback } from "../hooks/useTakeKeeper";

const LEAVING = {
  title: "Leave without this take?",
  message: "The app could not store it, so it can't be submitted or scored later.",
  cancelLabel: "Stay",
  confirmLabel: "Leave",
};

/** Stands in for the camera after it failed, or after its take could not be stored. */
export function SetbackView({ message, retry, unsaved }: Setback): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View role="alert">
        <EmptyView
          icon="alert-circle"
          message={message}
          action={{ label: "Try again", onPress: retry }}
        />
      </View>
      {unsaved && (
        <>
          <ShareButton
            kind="video"
            lift={unsaved.lift}
            uri={unsaved.videoUri}
            className="-mt-10 min-w-40 self-center"
          />
          <LeaveGuard unsaved question={LEAVING} />
        </>
      )}
    </ScrollView>
  );
}

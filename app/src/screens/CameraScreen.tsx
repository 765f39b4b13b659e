import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { Screen } from "@/components/common/Screen";
import { CameraRefused } from "@/features/record/components/CameraRefused";
import { LiveCamera } from "@/features/record/components/LiveCamera";
import { useCaptureAccess } from "@/features/record/hooks/useCaptureAccess";
import { useSetPlan } from "@/features/record/hooks/useSetPlan";
import type { ScreenProps } from "@/navigation/routes";

export function CameraScreen({ navigation }: ScreenProps<"Camera">): ReactElement {
  const [plan] = useSetPlan();
  const { access, refresh } = useCaptureAccess("request");
  // A link can open another screen over this one, and nothing may film unseen beneath it.
  if (!useIsFocused()) return <Screen kind="bare" />;

  if (!plan) {
    const setUp = (): void => navigation.popTo("Tabs", { screen: "Record" });
    return (
      <Screen title="Camera">
        <EmptyView
          icon="sliders"
          message="Choose the lift, the weight and the reps first."
          action={{ label: "Set up a lift", onPress: setUp }}
        />
      </Screen>
    );
  }
  if (access?.camera === "granted") {
    return (
      <LiveCamera
        plan={plan}
        microphoneAllowed={access.microphone === "granted"}
        onKept={(liftId) => navigation.replace("TakePreview", { liftId })}
      />
    );
  }
  return (
    <Screen title="Camera">
      {access && <CameraRefused status={access.camera} onRetry={refresh} />}
    </Screen>
  );
}

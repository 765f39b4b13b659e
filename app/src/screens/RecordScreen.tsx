import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import { useSpaceWarning } from "@/features/queue/hooks/useSpaceWarning";
import { CameraRefused } from "@/features/record/components/CameraRefused";
import { PlanFields } from "@/features/record/components/PlanFields";
import { useCaptureAccess } from "@/features/record/hooks/useCaptureAccess";
import { usePlanForm } from "@/features/record/hooks/usePlanForm";
import type { TabProps } from "@/navigation/routes";

export function RecordScreen({ navigation }: TabProps<"Record">): ReactElement {
  const { control, submit } = usePlanForm(() => navigation.navigate("Camera"));
  const spaceWarning = useSpaceWarning();
  const { access, refresh } = useCaptureAccess("status");
  useFocusEffect(refresh);

  if (access?.camera === "denied" || access?.camera === "unavailable") {
    return (
      <Screen kind="tab" title="Record">
        <CameraRefused status={access.camera} onRetry={refresh} />
      </Screen>
    );
  }
  return (
    <Screen
      kind="tab"
      title="Record"
      footer={
        <>
          <FieldNote error={spaceWarning ?? undefined} />
          <Button size="large" icon="video" label="Open camera" onPress={submit} />
        </>
      }
    >
      <PlanFields control={control} />
    </Screen>
  );
}

import type { PoseModels } from "@sidejudge/pose";
import { useEffect, useMemo, useState } from "react";
import { Platform } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { type CameraFrameOutput, useFrameOutput } from "react-native-vision-camera";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import {
  type CameraFrame,
  createFrameReader,
  type FrameResult,
  type PhoneModel,
} from "./frameReader";
import { locateModels } from "./modelAssets";
import { trackingHealth } from "./trackingHealth";
import type { CameraFeedProps } from "./types";

/** iOS stamps frames in seconds, Android in nanoseconds. */
const TIMESTAMP_UNIT_MS = Platform.OS === "ios" ? 1e3 : 1e-6;

/** Each camera loads its own, since a model must not run on two cameras' threads at once. */
async function loadModels(): Promise<PoseModels<PhoneModel>> {
  const { detector, landmarker } = await locateModels();
  return {
    detector: await loadTensorflowModel({ url: detector }, []),
    landmarker: await loadTensorflowModel({ url: landmarker }, []),
  };
}

/** The camera output that tracks the lifter. Without a working model it takes no frames. */
export function usePoseOutput({
  discipline,
  onFrame,
  onTracking,
}: Pick<CameraFeedProps, "discipline" | "onFrame" | "onTracking">): CameraFrameOutput {
  const [models, setModels] = useState<PoseModels<PhoneModel> | null>(null);
  const health = useMemo(() => trackingHealth(onTracking), [onTracking]);

  const adopt = useLatestCallback((usable: PoseModels<PhoneModel> | null) => {
    setModels(usable);
    onTracking(usable ? "ready" : "failed");
  });
  const deliver = useLatestCallback(({ busyMs, ...result }: FrameResult) => {
    health.frameRead();
    onFrame({ ...result, arrivedAtMs: performance.now() - busyMs });
  });
  const skip = useLatestCallback(health.frameFailed);

  useEffect(() => {
    loadModels().then(adopt, () => adopt(null));
  }, [adopt]);

  const processFrame = useMemo(() => {
    if (!models) return undefined;
    const readFrame = createFrameReader({ models, discipline, timestampUnitMs: TIMESTAMP_UNIT_MS });
    return (frame: CameraFrame) => {
      "worklet";
      try {
        scheduleOnRN(deliver, readFrame(frame));
      } catch {
        scheduleOnRN(skip);
      }
    };
  }, [models, discipline, deliver, skip]);

  return useFrameOutput({
    pixelFormat: "rgb",
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    // The model is slower than the camera, so dropped frames are no cause for a warning.
    onFrameDropped: () => {},
  });
}

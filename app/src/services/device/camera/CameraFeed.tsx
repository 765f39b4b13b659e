import type { Size } from "@sidejudge/pose";
import { type ReactElement, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Camera, CommonResolutions, useVideoOutput } from "react-native-vision-camera";

import { recordOutput } from "./phoneRecorder";
import { VIDEO_BITS_PER_S } from "./recordingSettings";
import type { CameraFeedProps } from "./types";
import { usePoseOutput } from "./usePoseOutput";

const OS_VERSION = parseInt(String(Platform.Version), 10);
const MICROPHONE_STOPS_MUSIC = Platform.OS === "ios" && OS_VERSION < 18;
/** Before API level 33 Android mirrors the front preview whatever it is told. */
const SYSTEM_MIRRORS_PREVIEW = Platform.OS === "android" && OS_VERSION < 33;

export function CameraFeed({
  facing,
  discipline,
  sound,
  onCamera,
  onPicture,
  onTracking,
  onFrame,
  onFailure,
}: CameraFeedProps): ReactElement {
  const [size, setSize] = useState<Size>(CommonResolutions.HD_16_9);
  const [turnDeg, setTurnDeg] = useState(0);
  const [microphoneTaken, setMicrophoneTaken] = useState(false);
  const mirrored = facing === "front";
  const wantsSound = sound === "on" || (sound === "unlessMusicStops" && !MICROPHONE_STOPS_MUSIC);

  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_S,
    enableAudio: wantsSound && !microphoneTaken,
  });
  const poseOutput = usePoseOutput({
    discipline,
    onTracking,
    onFrame(frame) {
      if (frame.size.width !== size.width || frame.size.height !== size.height) setSize(frame.size);
      onFrame(frame);
    },
  });

  const [running, setRunning] = useState(false);
  useEffect(() => {
    if (!running) return undefined;
    onCamera({ record: (path) => recordOutput(videoOutput, path) });
    return () => onCamera(null);
  }, [running, videoOutput, onCamera]);

  useEffect(() => onPicture({ size, mirrored, turnDeg }), [size, mirrored, turnDeg, onPicture]);

  const scaleX = mirrored && !SYSTEM_MIRRORS_PREVIEW ? -1 : 1;
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX }] }]}>
      <Camera
        style={StyleSheet.absoluteFill}
        isActive
        device={facing}
        outputs={[videoOutput, poseOutput]}
        // Left to itself, Android mirrors the front camera's video but not its frames.
        mirrorMode="off"
        // Android's faster preview can be neither flipped nor clipped.
        implementationMode="compatible"
        resizeMode="cover"
        allowBackgroundAudioPlayback
        onUIRotationChanged={setTurnDeg}
        onStarted={() => setRunning(true)}
        onStopped={() => setRunning(false)}
        onInterruptionStarted={(reason) => {
          // A call holds the microphone, and the camera runs again only without it.
          if (reason === "audio-device-in-use-by-another-client") setMicrophoneTaken(true);
        }}
        onError={() => onFailure("The camera stopped. Another app may be using it.")}
      />
    </View>
  );
}

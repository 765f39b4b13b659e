import { LIMITS } from "@sidejudge/core";
import type { File } from "expo-file-system";
import type { CameraVideoOutput } from "react-native-vision-camera";

import { fileAt } from "../takeFiles";
import type { Footage, Recording } from "./types";

function footageIn(file: File, interrupted: boolean): Footage {
  if (!file.exists || file.size === 0) throw new Error("The recorder left no file.");
  return { uri: file.uri, interrupted };
}

/** Never to a temporary file, which the system may clear just when space is short. */
export async function recordOutput(output: CameraVideoOutput, path: string): Promise<Recording> {
  // iOS prefers HEVC, which the server must convert. It refuses where a camera has nothing else.
  await output.setOutputSettings({ codec: "h264" }).catch(() => {});
  const file = fileAt(path);
  const filePath = decodeURIComponent(file.uri.replace("file://", ""));
  const recorder = await output.createRecorder({ filePath, maxDuration: LIMITS.takeS });

  let end: (interrupted: boolean) => void;
  const ended = new Promise<boolean>((resolve) => (end = resolve));
  // iOS reports a call or a locked screen as an error, yet finishes the file up to that moment.
  await recorder.startRecording(
    () => end(false),
    () => end(true),
  );

  return {
    // Android refuses to stop what has just ended by itself. The footage arrives either way.
    stop: () => void recorder.stopRecording().catch(() => {}),
    footage: ended.then((interrupted) => footageIn(file, interrupted)),
  };
}

import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Spinner } from "@/components/ui/spinner";
import { cn } from "@/lib/cn";

import type { Recorder } from "../hooks/useRecorder";

type ShutterProps = { recorder: Recorder; cameraReady: boolean };

export function Shutter({ recorder, cameraReady }: ShutterProps): ReactElement {
  const recording = recorder.phase === "recording";
  const busy = !recording && !(recorder.phase === "idle" && cameraReady);
  return (
    <Pressable
      role="button"
      aria-label={recording ? "Stop recording" : "Start recording"}
      disabled={busy}
      onPress={() => (recording ? recorder.stop() : recorder.start())}
      className="size-[72px] items-center justify-center rounded-full border-[3px] border-ink active:opacity-70"
    >
      {busy ? (
        <Spinner label="Working" />
      ) : (
        <View
          className={cn(recording ? "size-7 rounded-md bg-red" : "size-14 rounded-full bg-lime")}
        />
      )}
    </Pressable>
  );
}

import { LIMITS } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PAGE_COLUMN } from "@/components/common/Screen";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";
import { formatClock } from "@/lib/format";

import { AngleReadouts } from "./AngleReadouts";
import { Shutter } from "./Shutter";
import type { Filming } from "../hooks/useFilming";
import { useRecordPreference } from "../hooks/useRecordPreference";
import { useTakeSeconds } from "../hooks/useTakeSeconds";

/** Under the viewfinder: the time used, the joint angles and the controls. */
export function CameraDeck({ filming }: { filming: Filming }): ReactElement {
  const { recorder, readout, cameraReady } = filming;
  const seconds = useTakeSeconds(recorder.phase === "recording" ? recorder.startedAtMs : null);
  const [handsFree, setHandsFree] = useRecordPreference("handsFree");
  return (
    <View>
      <ProgressBar
        label="Recording time used"
        value={seconds / LIMITS.takeS}
        className="h-[3px] rounded-none"
      />
      <View className={cn(PAGE_COLUMN, "gap-1 px-4 py-3")}>
        <AngleReadouts angles={readout.angles} />
        <View className="flex-row items-center">
          <View className="flex-1 items-center">
            <View className="h-11 justify-center">
              <Text role="timer" variant="number" tone={seconds > 0 ? "ink" : "muted"}>
                {formatClock(seconds)}
              </Text>
            </View>
            <Text variant="detail">of {formatClock(LIMITS.takeS)}</Text>
          </View>
          <View className="flex-1 items-center">
            <Shutter recorder={recorder} cameraReady={cameraReady} />
          </View>
          <View className="flex-1 items-center">
            <Switch
              label="Hands-free"
              checked={handsFree}
              onChange={setHandsFree}
              disabled={recorder.phase !== "idle"}
            />
            <Text aria-hidden variant="detail">
              Hands-free
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

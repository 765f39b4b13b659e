import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { IconButton } from "@/components/ui/icon-button";
import { Tag } from "@/components/ui/tag";
import { useUnit } from "@/features/account/hooks/useUnit";
import { liftTitle } from "@/features/lifts/wording";
import { cn } from "@/lib/cn";
import { CameraFeed } from "@/services/device/camera/CameraFeed";

import { CameraDeck } from "./CameraDeck";
import { CameraNotices } from "./CameraNotices";
import { DepthIndicator } from "./DepthIndicator";
import { LiveSkeleton } from "./LiveSkeleton";
import { RepCount } from "./RepCount";
import { SetbackView } from "./SetbackView";
import { Viewfinder } from "./Viewfinder";
import { type Filming, type FilmingOptions, useFilming } from "../hooks/useFilming";

/** A browser turns with the phone, and then the controls would leave no height for the picture. */
const LOW_WINDOW = 500;

function Stage({ filming, plannedReps }: { filming: Filming; plannedReps: number }): ReactElement {
  const { feed, picture, readout, recorder, sight } = filming;
  const light = sight?.light ?? null;
  return (
    <View className="flex-1 bg-black">
      <Viewfinder
        picture={picture}
        preview={<CameraFeed {...feed} />}
        overlay={
          sight && (
            <LiveSkeleton paths={readout.skeleton} frame={picture.size} tone={light ?? "white"} />
          )
        }
      />
      {/* Seen from under the bar, where the lamps are too small. */}
      {light === "green" && <View className="absolute inset-0 border-8 border-green" />}
      <View className="flex-1 justify-between p-3">
        <View className="flex-row justify-between">
          <DepthIndicator discipline={feed.discipline} light={light} />
          {sight && recorder.phase === "recording" && (
            <RepCount seenReps={sight.reps} plannedReps={plannedReps} />
          )}
        </View>
        <CameraNotices filming={filming} />
      </View>
    </View>
  );
}

export function LiveCamera(options: FilmingOptions): ReactElement {
  // A browser can refuse the wake lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const unit = useUnit();
  const filming = useFilming(options);
  const { recorder, setback } = filming;
  const { width, height } = useWindowDimensions();
  const sideways = width > height && height < LOW_WINDOW;
  return (
    <Screen
      title={liftTitle(options.plan, unit)}
      scroll={false}
      action={
        recorder.phase === "recording" ? (
          <Tag label="Rec" tone="red" icon="disc" className="mr-2" />
        ) : (
          <IconButton
            icon="refresh-cw"
            label="Switch camera"
            disabled={recorder.phase !== "idle"}
            onPress={filming.flip}
          />
        )
      }
    >
      {setback ? (
        <SetbackView {...setback} />
      ) : (
        <View className={cn("flex-1", sideways && "flex-row")}>
          <Stage filming={filming} plannedReps={options.plan.reps} />
          <View className={cn(sideways && "w-[300px] justify-center")}>
            <CameraDeck filming={filming} />
          </View>
        </View>
      )}
    </Screen>
  );
}

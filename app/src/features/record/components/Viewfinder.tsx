import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Picture } from "@/services/device/camera/types";

import { fitPicture } from "../pictureFit";

type ViewfinderProps = {
  picture: Picture;
  preview: ReactNode;
  /** Drawn in the upright frame's own coordinates. */
  overlay: ReactNode;
};

/** Gives preview and overlay the same box, so that they are cropped, turned and mirrored alike. */
export function Viewfinder({ picture, preview, overlay }: ViewfinderProps): ReactElement {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const fit = fitPicture(picture, stage);
  const transform = [{ rotate: `${picture.turnDeg}deg` }, { scaleX: picture.mirrored ? -1 : 1 }];
  return (
    <View
      testID="viewfinder"
      className="absolute inset-0 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      <View className="absolute" style={fit.preview}>
        {preview}
      </View>
      <View testID="overlay" className="absolute" style={{ ...fit.upright, transform }}>
        {overlay}
      </View>
    </View>
  );
}

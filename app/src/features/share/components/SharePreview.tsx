import { type Lift, SHARE_CARD, SHARE_FRAME } from "@sidejudge/core";
import { Image } from "expo-image";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { ServerImage } from "@/components/common/ServerImage";

const HEIGHT_SHARE = 0.52;
const FILL = { width: "100%", height: "100%" } as const;

function FinishedVideo({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} style={FILL} playsInline surfaceType="textureView" />;
}

type SharePreviewProps = { lift: Lift; cardUri?: string; videoUri?: string };

/** The share video, and until it is made the card over the lift's thumbnail. */
export function SharePreview({ lift, cardUri, videoUri }: SharePreviewProps): ReactElement {
  const height = useWindowDimensions().height * HEIGHT_SHARE;
  const scale = height / SHARE_FRAME.height;
  return (
    <View
      className="self-center overflow-hidden rounded-card border border-line bg-black"
      style={{ height, width: SHARE_FRAME.width * scale }}
    >
      {videoUri ? <FinishedVideo uri={videoUri} /> : null}
      {!videoUri && lift.thumbUrl ? (
        <View
          style={{
            flex: 1,
            marginTop: (SHARE_CARD.y + SHARE_CARD.height / 2) * scale,
            opacity: 0.5,
          }}
        >
          <ServerImage path={lift.thumbUrl} />
        </View>
      ) : null}
      {!videoUri && cardUri ? (
        <Image
          accessibilityLabel="Stats card"
          source={{ uri: cardUri }}
          cachePolicy="none"
          style={{
            position: "absolute",
            left: SHARE_CARD.x * scale,
            top: SHARE_CARD.y * scale,
            width: SHARE_CARD.width * scale,
            height: SHARE_CARD.height * scale,
            borderRadius: SHARE_CARD.radius * scale,
          }}
        />
      ) : null}
    </View>
  );
}

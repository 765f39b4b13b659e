import type { Lift } from "@sidejudge/core";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";

import { ShareButton } from "./ShareButton";
import { ShareCard } from "./ShareCard";
import { SharePreview } from "./SharePreview";
import { ShareStatus } from "./ShareStatus";
import { useCardSnapshot } from "../hooks/useCardSnapshot";
import { usePlainVideo } from "../hooks/usePlainVideo";
import { useShareVideo } from "../hooks/useShareVideo";

export function ShareComposer({ lift }: { lift: Lift }): ReactElement {
  const cardRef = useRef<View>(null);
  const card = useCardSnapshot(cardRef);
  const video = useShareVideo(lift, card.data);
  const plainUri = usePlainVideo(lift.id);
  const alone = { lift, variant: "outline", className: "grow px-2" } as const;

  return (
    <Screen
      title="Share PR"
      footer={
        <>
          <View className="flex-row flex-wrap gap-2">
            <ShareButton {...alone} kind="picture" noun="card" uri={card.data?.uri} />
            {plainUri ? (
              <ShareButton {...alone} kind="video" noun="plain video" uri={plainUri} />
            ) : null}
          </View>
          <ShareButton
            lift={lift}
            size="large"
            kind="video"
            noun="video with card"
            uri={video.uri}
          />
        </>
      }
    >
      <ShareCard ref={cardRef} lift={lift} onLayout={() => card.isIdle && card.mutate()} />
      <SharePreview lift={lift} cardUri={card.data?.uri} videoUri={video.uri} />
      <ShareStatus
        ready={video.uri !== undefined}
        progress={video.progress}
        error={card.error ?? video.error}
        onRetry={card.error ? card.mutate : video.retry}
      />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { liftTitle } from "@/features/lifts/wording";

import { useTakeDescription } from "../hooks/useTakeDescription";
import { useTakeUri } from "../hooks/useTakeMedia";
import type { Take } from "../types";

function TakeThumbnail({ take }: { take: Take }): ReactElement {
  const thumbnailUri = useTakeUri(take, "thumbnail");
  return (
    <View className="size-10 items-center justify-center overflow-hidden rounded-inner bg-raised">
      <Icon name="video" size={16} />
      {thumbnailUri ? (
        <Image
          accessibilityLabel=""
          source={{ uri: thumbnailUri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

type TakeRowProps = {
  take: Take;
  /** How many other takes the row stands for. */
  others?: number;
};

/** A lift on this device with its status. It opens the preview or the result. */
export function TakeRow({ take, others = 0 }: TakeRowProps): ReactElement {
  const navigation = useNavigation();
  const title = liftTitle(take.lift, useUnit());
  const { status, tone, next, progress } = useTakeDescription(take);
  const screen = take.status === "draft" ? "TakePreview" : "AnalysisResult";

  return (
    <View>
      <Pressable
        role="button"
        onPress={() => navigation.navigate(screen, { liftId: take.lift.id })}
        className="min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:bg-raised"
      >
        {/* The thumbnail is made after the take is kept, so it is looked for again. */}
        <TakeThumbnail key={`${take.status === "draft"} ${!take.provisional}`} take={take} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail">
            <Text variant="detail" tone={tone === "muted" ? "ink" : tone} className="font-figure">
              {status}
            </Text>
            {` · ${next}`}
          </Text>
        </View>
        {others > 0 && <Tag label={`+${others}`} />}
        <Icon name="chevron-right" size={18} />
      </Pressable>
      {progress !== null && (
        <ProgressBar
          label={status}
          value={progress}
          tone={tone}
          className="absolute bottom-0 h-0.5 rounded-none"
        />
      )}
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { LiftComment } from "@sidejudge/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { formatAgo } from "@/lib/format";

import { CommentMenu } from "./CommentMenu";

export const CommentItem = memo(function CommentItem({
  comment,
}: {
  comment: LiftComment;
}): ReactElement {
  const navigation = useNavigation();
  const { author, body, hidden, createdAt } = comment;
  return (
    <View role="listitem" className="pb-2">
      <View className="-mr-2.5 flex-row items-center">
        <Pressable
          role="button"
          onPress={() => navigation.navigate("Athlete", { userId: author.id })}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
        >
          <Avatar athlete={author} size={34} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
            <Text variant="row" numberOfLines={1} className="max-w-full text-[14px]">
              {author.displayName}
            </Text>
            <Text variant="detail" tone="label">
              {formatAgo(createdAt)}
            </Text>
          </View>
        </Pressable>
        <CommentMenu comment={comment} />
      </View>
      <View className="-mt-1 gap-1.5 pl-11">
        {hidden && (
          <Tag label="Hidden from others" tone="red" icon="eye-off" className="self-start" />
        )}
        <Text selectable tone={hidden ? "muted" : "body"}>
          {body}
        </Text>
      </View>
    </View>
  );
});

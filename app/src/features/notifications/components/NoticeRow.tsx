import type { Notice } from "@sidejudge/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { IconDisc } from "@/components/common/IconDisc";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { cn } from "@/lib/cn";
import { formatAgo, joinDetails } from "@/lib/format";
import { useLargeType } from "@/lib/useLargeType";

import { useOpenNotice } from "../hooks/useOpenNotice";
import { describeNotice, NOTICE_KINDS } from "../wording";

export const NoticeRow = memo(function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const open = useOpenNotice();
  const sentence = describeNotice(notice, useUnit());
  const lines = useLargeType() ? 6 : 3;
  const { actor, read } = notice;
  const name = actor && sentence.startsWith(actor.displayName) ? actor.displayName : "";
  const { icon } = NOTICE_KINDS[notice.type];

  return (
    <Pressable
      role="button"
      onPress={() => open(notice)}
      className={cn(
        "min-h-[68px] flex-row items-center gap-3 border-b border-divider px-4 py-3 active:bg-raised",
        !read && "border-line bg-card",
      )}
    >
      {actor ? <Avatar athlete={actor} /> : <IconDisc icon={icon} tone="ink" />}
      <View className="flex-1 gap-1">
        <Text numberOfLines={lines}>
          <Text tone="ink" className="font-strong">
            {name}
          </Text>
          {sentence.slice(name.length)}
        </Text>
        <Text variant="detail" tone={read ? "label" : "lime"}>
          {joinDetails(!read && "New", formatAgo(notice.createdAt))}
        </Text>
      </View>
      <Icon name="chevron-right" size={17} tone="label" />
    </Pressable>
  );
});

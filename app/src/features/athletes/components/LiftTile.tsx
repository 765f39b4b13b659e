import { useNavigation } from "@react-navigation/native";
import { formatLoad, type LiftSummary, wearsBadge } from "@sidejudge/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { LiftThumbnail } from "@/features/lifts/components/LiftThumbnail";
import { restrictionOf } from "@/features/lifts/restriction";
import { liftTitle } from "@/features/lifts/wording";
import { joinDetails } from "@/lib/format";

export const LiftTile = memo(function LiftTile({ lift }: { lift: LiftSummary }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const restriction = restrictionOf(lift);
  return (
    <View className="grow p-[3px]">
      <Pressable
        role="button"
        aria-label={joinDetails(
          liftTitle(lift, unit),
          wearsBadge(lift) && "Verified",
          restriction?.label,
        )}
        onPress={() => navigation.navigate("LiftDetail", { liftId: lift.id })}
        className="grow overflow-hidden rounded-inner border border-line bg-card active:opacity-70"
      >
        <LiftThumbnail lift={lift} className="aspect-[3/4] w-full rounded-none">
          <View className="absolute right-1.5 top-1.5 flex-row items-center gap-1">
            {restriction && (
              <View className="size-[22px] items-center justify-center rounded-full bg-page">
                <Icon name={restriction.icon} size={12} tone={restriction.tone} />
              </View>
            )}
            {wearsBadge(lift) && <VerifiedBadge compact />}
          </View>
        </LiftThumbnail>
        <View className="px-2 py-1.5">
          <Text variant="number" className="text-[14px]">
            {formatLoad(lift.weightKg, unit)}
          </Text>
          <Text variant="detail" className="tracking-normal">
            {`${lift.discipline} ×${lift.reps}`}
          </Text>
        </View>
      </Pressable>
    </View>
  );
});

import { useNavigation } from "@react-navigation/native";
import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Avatar } from "@/components/common/Avatar";
import { MediaRow } from "@/components/common/MediaRow";
import { Text } from "@/components/ui/text";
import { formatAgo, formatPlace, joinDetails } from "@/lib/format";
import { useLargeType } from "@/lib/useLargeType";

/** Who lifted, where, and when it was posted. It opens the athlete. */
export function Byline({ lift }: { lift: LiftSummary }): ReactElement {
  const navigation = useNavigation();
  const largeType = useLargeType();
  const posted = lift.postedAt && formatAgo(lift.postedAt);
  return (
    <MediaRow
      leading={<Avatar athlete={lift.athlete} size={40} />}
      title={lift.athlete.displayName}
      detail={joinDetails(largeType && posted, formatPlace(lift))}
      trailing={
        posted && !largeType ? (
          <Text variant="detail" tone="label">
            {posted}
          </Text>
        ) : null
      }
      onPress={() => navigation.navigate("Athlete", { userId: lift.userId })}
      className="border-b-0"
    />
  );
}

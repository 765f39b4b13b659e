import { useNavigation } from "@react-navigation/native";
import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Avatar } from "@/components/common/Avatar";
import { MediaRow } from "@/components/common/MediaRow";
import { Text } from "@/components/ui/text";
import { formatAgo, formatPlace } from "@/lib/format";

/** Who lifted, where, and when it was posted. It opens the athlete. */
export function Byline({ lift }: { lift: LiftSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <MediaRow
      leading={<Avatar athlete={lift.athlete} size={40} />}
      title={lift.athlete.displayName}
      detail={formatPlace(lift)}
      trailing={
        lift.postedAt ? (
          <Text variant="detail" tone="label">
            {formatAgo(lift.postedAt)}
          </Text>
        ) : null
      }
      onPress={() => navigation.navigate("Athlete", { userId: lift.userId })}
      className="border-b-0"
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { PostSheet } from "@/features/analysis/components/PostSheet";

/** The owner's next steps with a scored lift: to post it, and to share it if it is a PR. */
export function OwnerActions({ lift }: { lift: Lift }): ReactElement {
  const navigation = useNavigation();
  const [posting, setPosting] = useState(false);
  const unposted = lift.status === "scored" && lift.postedAt === null;
  return (
    <>
      {(unposted || lift.isPR) && (
        <View className="flex-row gap-2">
          {lift.isPR && (
            <Button
              variant="outline"
              icon="share"
              label="Share PR"
              className="flex-1"
              onPress={() => navigation.navigate("SharePr", { liftId: lift.id })}
            />
          )}
          {unposted && (
            <Button label="Post to Feed" className="flex-1" onPress={() => setPosting(true)} />
          )}
        </View>
      )}
      <PostSheet lift={lift} open={posting} onClose={() => setPosting(false)} />
    </>
  );
}

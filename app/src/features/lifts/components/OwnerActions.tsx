import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { PostSheet } from "@/features/analysis/components/PostSheet";
import { SharePrButton } from "@/features/share/components/SharePrButton";

import { awaitsPost } from "../posting";

/** The owner's next steps with a scored lift: to post it, and to share it if it is a PR. */
export function OwnerActions({ lift }: { lift: Lift }): ReactElement {
  const [posting, setPosting] = useState(false);
  const unposted = awaitsPost(lift);
  return (
    <>
      {(unposted || lift.isPR) && (
        <View className="flex-row gap-2">
          {lift.isPR && <SharePrButton liftId={lift.id} variant="outline" />}
          {unposted && (
            <Button label="Post to Feed" className="flex-1" onPress={() => setPosting(true)} />
          )}
        </View>
      )}
      <PostSheet lift={lift} open={posting} onClose={() => setPosting(false)} />
    </>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/ui/button";

import { useAthleteAccount } from "../hooks/useAccount";
import { useAvatar } from "../hooks/useAvatar";

export function AvatarEditor(): ReactElement {
  const account = useAthleteAccount();
  const { choose, remove, uploading, removing } = useAvatar();
  return (
    <View className="flex-row items-center gap-4">
      <Avatar athlete={account} size={88} />
      <View className="flex-1 flex-row flex-wrap gap-1">
        <Button
          variant="outline"
          icon="image"
          label={account.avatarUrl ? "Change photo" : "Add a photo"}
          busy={uploading}
          onPress={choose}
          className="min-w-36"
        />
        {account.avatarUrl !== null && (
          <Button variant="ghost" label="Remove photo" busy={removing} onPress={remove} />
        )}
      </View>
    </View>
  );
}

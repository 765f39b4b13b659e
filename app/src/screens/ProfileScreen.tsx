import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";
import { IconButton } from "@/components/ui/icon-button";
import { OwnProfile } from "@/features/athletes/components/OwnProfile";
import type { TabProps } from "@/navigation/routes";

export function ProfileScreen({ navigation }: TabProps<"Profile">): ReactElement {
  return (
    <Screen
      kind="tab"
      title="Profile"
      scroll={false}
      action={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <OwnProfile />
    </Screen>
  );
}

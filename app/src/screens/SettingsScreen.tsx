import Constants from "expo-constants";
import type { ReactElement } from "react";

import { PublisherLinks } from "@/components/common/PublisherLinks";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/ui/text";
import { AccountSettings } from "@/features/settings/components/AccountSettings";
import { AlertSettings } from "@/features/settings/components/AlertSettings";
import { CommunitySettings } from "@/features/settings/components/CommunitySettings";
import { DataSettings } from "@/features/settings/components/DataSettings";
import { LiftingSettings } from "@/features/settings/components/LiftingSettings";
import { joinDetails } from "@/lib/format";

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <LiftingSettings />
      <AlertSettings />
      <CommunitySettings />
      <DataSettings />
      <AccountSettings />
      <PublisherLinks />
      <Text variant="detail" tone="label" className="text-center">
        {joinDetails("Sidejudge", Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}

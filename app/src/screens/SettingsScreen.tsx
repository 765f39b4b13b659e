import Constants from "expo-constants";
import type { ReactElement } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { AccountSettings } from "@/features/settings/components/AccountSettings";
import { AlertSettings } from "@/features/settings/components/AlertSettings";
import { DataSettings } from "@/features/settings/components/DataSettings";
import { LiftingSettings } from "@/features/settings/components/LiftingSettings";
import { joinDetails } from "@/lib/format";
import type { ScreenProps } from "@/navigation/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { isModerator } = useAccount();
  return (
    <Screen title="Settings">
      <LiftingSettings />
      <AlertSettings />
      <Section title="Community" className="gap-0">
        <MenuRow
          icon="slash"
          label="Blocked athletes"
          onPress={() => navigation.navigate("Blocked")}
        />
        {isModerator && (
          <MenuRow
            icon="flag"
            label="Moderation Queue"
            onPress={() => navigation.navigate("Moderation")}
          />
        )}
      </Section>
      <DataSettings />
      <AccountSettings />
      <Text variant="detail" tone="label" className="text-center">
        {joinDetails("Sidejudge", Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}

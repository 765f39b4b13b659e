import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { useAccount } from "@/features/account/hooks/useAccount";

export function CommunitySettings(): ReactElement {
  const navigation = useNavigation();
  const { isModerator } = useAccount();
  return (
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
  );
}

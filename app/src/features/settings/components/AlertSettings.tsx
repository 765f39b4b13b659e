import { NOTIFICATION_TYPES } from "@sidejudge/core";
import type { ReactElement } from "react";

import { SwitchRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { Text } from "@/components/ui/text";
import { NOTICE_KINDS } from "@/features/notifications/wording";

import { usePreferences } from "../hooks/usePreferences";

export function AlertSettings(): ReactElement {
  const { alerts, change } = usePreferences();
  return (
    <Section title="Alert me about" className="gap-0">
      {NOTIFICATION_TYPES.map((type) => (
        <SwitchRow
          key={type}
          {...NOTICE_KINDS[type]}
          checked={alerts[type]}
          onChange={(on) => change({ alerts: { [type]: on } })}
        />
      ))}
      <Text tone="muted" className="pt-3 text-[13px]">
        What is off is still listed under Notifications, without an alert or a count on the tab.
      </Text>
    </Section>
  );
}

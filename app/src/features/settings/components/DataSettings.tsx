import type { ReactElement } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { useExport } from "@/features/account/hooks/useExport";

export function DataSettings(): ReactElement {
  const lifts = useExport("lifts");
  const everything = useExport("everything");
  return (
    <Section title="Your data" className="gap-0">
      <MenuRow
        icon="grid"
        label="Export lifts"
        value="CSV"
        busy={lifts.isPending}
        onPress={lifts.mutate}
      />
      <MenuRow
        icon="archive"
        label="Export all data"
        value="JSON"
        busy={everything.isPending}
        onPress={everything.mutate}
      />
    </Section>
  );
}

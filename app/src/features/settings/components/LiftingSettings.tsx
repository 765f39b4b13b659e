import type { ReactElement } from "react";
import { Platform } from "react-native";

import { MenuRow, SwitchRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { Segments } from "@/components/ui/segments";
import { useAthleteAccount } from "@/features/account/hooks/useAccount";
import { UNIT_CHOICES } from "@/lib/choices";

import { usePreferences } from "../hooks/usePreferences";
import { measuresOf } from "../measures";
import { MeasureRow } from "./MeasureRow";

const AUTO_SAVE_DETAIL = Platform.select({
  web: "In a browser, downloads each lift that you submit.",
  default: "Keeps a copy of each lift that you submit.",
});

export function LiftingSettings(): ReactElement {
  const account = useAthleteAccount();
  const { unit, autoSaveToLibrary, change } = usePreferences();
  return (
    <Section title="Lifting" className="gap-0">
      <MenuRow
        icon="sliders"
        label="Units"
        trailing={
          <Segments
            label="Units"
            options={UNIT_CHOICES}
            value={unit}
            onChange={(chosen) => change({ unit: chosen })}
            className="w-28"
          />
        }
      />
      {measuresOf(account).map((measure) => (
        <MeasureRow key={measure.field} measure={measure} />
      ))}
      <SwitchRow
        icon="download"
        label="Auto-save to library"
        detail={AUTO_SAVE_DETAIL}
        checked={autoSaveToLibrary}
        onChange={(on) => change({ autoSaveToLibrary: on })}
      />
    </Section>
  );
}

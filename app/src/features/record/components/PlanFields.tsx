import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { SwitchRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { TextField } from "@/components/common/TextField";
import { ChipGroup } from "@/components/ui/chip";
import { useUnit } from "@/features/account/hooks/useUnit";
import { DISCIPLINE_CHOICES } from "@/lib/choices";

import { LoadEntry } from "./LoadEntry";
import { PhonePlacement } from "./PhonePlacement";
import type { PlanControl } from "../hooks/usePlanForm";
import { useRecordPreference } from "../hooks/useRecordPreference";

export function PlanFields({ control }: { control: PlanControl }): ReactElement {
  const unit = useUnit();
  const { value: discipline, onChange } = useController({ control, name: "discipline" }).field;
  const [handsFree, setHandsFree] = useRecordPreference("handsFree");
  return (
    <>
      <View className="gap-4">
        <ChipGroup
          label="Discipline"
          options={DISCIPLINE_CHOICES}
          value={discipline}
          onChange={onChange}
        />
        <LoadEntry control={control} />
      </View>
      <View className="gap-2">
        <TextField
          control={control}
          name="bodyweight"
          label="Bodyweight"
          inputMode="decimal"
          suffix={unit}
        />
        <SwitchRow
          icon="volume-2"
          label="Hands-free"
          detail="Starts when you're in frame, counts aloud and stops after the last rep."
          checked={handsFree}
          onChange={setHandsFree}
        />
      </View>
      <Section title="Where to put the phone">
        <PhonePlacement discipline={discipline} />
      </Section>
    </>
  );
}

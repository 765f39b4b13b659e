import { formatLoad, typedLoad } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { Pressable, View } from "react-native";

import { FieldNote } from "@/components/ui/field";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { UNIT_CHOICES } from "@/lib/choices";
import { joinDetails } from "@/lib/format";
import { tickHaptic } from "@/services/device/haptics";

import type { PlanControl } from "../hooks/usePlanForm";
import { ERASE_KEY, REPS_RULES, weightRules, withKey, withStep } from "../numberEntry";
import { Keypad } from "./Keypad";
import { NumberTile } from "./NumberTile";

type Figure = "weight" | "reps";

/** `untouched` is the text that the tile had when tapped, which the first key replaces. */
type Editing = { figure: Figure; untouched: string | null };

/** The weight and the reps: two tiles, the unit, step pills, and a keypad once a tile is tapped. */
export function LoadEntry({ control }: { control: PlanControl }): ReactElement {
  const ownUnit = useUnit();
  const { value: unit, onChange: setUnit } = useController({
    control,
    name: "plateUnit",
    rules: { deps: "weight" },
  }).field;
  const entries = {
    weight: useController({ control, name: "weight" }),
    reps: useController({ control, name: "reps" }),
  };
  const [editing, setEditing] = useState<Editing | null>(null);
  const figure = editing?.figure ?? "weight";
  const { value, onChange } = entries[figure].field;
  const rules = figure === "weight" ? weightRules(unit) : REPS_RULES;

  const loadKg = typedLoad(unit).safeParse(entries.weight.field.value).data;
  const converted =
    unit !== ownUnit && loadKg ? `That is ${formatLoad(loadKg, ownUnit)}.` : undefined;

  function change(text: string): void {
    tickHaptic();
    onChange(text);
  }

  function pressKey(key: string): void {
    change(withKey(value === editing?.untouched && key !== ERASE_KEY ? "" : value, key, rules));
    setEditing({ figure, untouched: null });
  }

  function tile(name: Figure, label: string, unitName?: string): ReactElement {
    return (
      <NumberTile
        label={unitName ? `${label} in ${unitName}` : label}
        caption={joinDetails(label, unitName)}
        entry={entries[name]}
        active={figure === name}
        onFocus={() => setEditing({ figure: name, untouched: entries[name].field.value })}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {tile("weight", "Weight", unit)}
        {tile("reps", "Reps")}
      </View>
      <FieldNote error={entries.weight.fieldState.error?.message} hint={converted} />
      <FieldNote error={entries.reps.fieldState.error?.message} />
      <View className="flex-row flex-wrap gap-1.5">
        {figure === "weight" && (
          <Segments
            label="Plates"
            options={UNIT_CHOICES}
            value={unit}
            onChange={setUnit}
            className="min-w-[92px]"
          />
        )}
        <View className="grow flex-row gap-1.5">
          {rules.steps.map((step) => (
            <Pressable
              key={step}
              role="button"
              aria-label={`${Math.abs(step)} ${step > 0 ? "more" : "less"}`}
              onPress={() => change(withStep(value, step, rules))}
              className="min-h-11 min-w-12 grow items-center justify-center rounded-full bg-raised px-1 active:bg-selected"
            >
              <Text variant="detail" tone="body" className="text-[13px]">
                {step > 0 ? `+${step}` : `−${-step}`}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      {editing && <Keypad onKey={pressKey} />}
    </View>
  );
}

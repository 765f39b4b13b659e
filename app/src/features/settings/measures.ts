import { shownBodyweight, typedBodyweight } from "@sidejudge/core";
import type { z } from "zod";

import type { IconName } from "@/components/ui/icon";
import type { AthleteAccount } from "@/features/account/hooks/useAccount";

import { LENGTHS, shownHeight, typedHeight } from "./height";

/** One number about the lifter's body, in their own unit. */
export type Measure = {
  field: "bodyweightKg" | "heightCm";
  label: string;
  icon: IconName;
  hint: string;
  shown: number | null;
  suffix: string;
  typed: z.ZodType<number | null, string | null>;
};

export function measuresOf({ unit, bodyweightKg, heightCm }: AthleteAccount): Measure[] {
  return [
    {
      field: "bodyweightKg",
      label: "Bodyweight",
      icon: "user",
      hint: "Filled in when you record. Earlier lifts keep the bodyweight that they were logged with.",
      shown: shownBodyweight(bodyweightKg, unit),
      suffix: unit,
      typed: typedBodyweight(unit),
    },
    {
      field: "heightCm",
      label: "Height",
      icon: "arrow-up",
      hint: "Optional. With it, bar speed and depth are also estimated in metres and centimetres.",
      shown: heightCm && shownHeight(heightCm, unit),
      suffix: LENGTHS[unit].name,
      typed: typedHeight(unit),
    },
  ];
}

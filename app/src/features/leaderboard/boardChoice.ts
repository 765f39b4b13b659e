import {
  boardFilterSchema,
  CLASSES_BY_SEX,
  countryName,
  type Sex,
  type WeightClass,
} from "@sidejudge/core";
import type { z } from "zod";

import { SEX_CHOICES } from "@/lib/choices";

/** Which board is shown and how it is narrowed, as the route names it. */
export const boardChoiceSchema = boardFilterSchema
  .omit({ gym: true })
  .extend({ gymId: boardFilterSchema.shape.gym });
export type BoardChoice = z.infer<typeof boardChoiceSchema>;

export const EVERYONE = { sex: null, class: null, country: null, town: null, gymId: null };

/** Classes are named in kilograms, whatever the viewer's unit. */
export function classLabel(weightClass: WeightClass): string {
  return `${weightClass} kg`;
}

export function isClassOf(sex: Sex, weightClass: WeightClass): boolean {
  return CLASSES_BY_SEX[sex].some((name) => name === weightClass);
}

type Narrowing = { field: keyof typeof EVERYONE; label: string };

/** What keeps athletes off this board, each in words for a chip. */
export function narrowingsOf(choice: BoardChoice, gymName = "Gym"): Narrowing[] {
  const labels = [
    ["gymId", choice.gymId && gymName],
    ["sex", SEX_CHOICES.find(({ value }) => value === choice.sex)?.label],
    ["class", choice.class && classLabel(choice.class)],
    ["country", choice.country && countryName(choice.country)],
    ["town", choice.town],
  ] as const;
  return labels.flatMap(([field, label]) => (label ? [{ field, label }] : []));
}

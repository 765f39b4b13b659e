import type { Sex } from "./vocabulary";

export const CLASSES_BY_SEX = {
  male: ["59", "66", "74", "83", "93", "105", "120", "120+"],
  female: ["47", "52", "57", "63", "69", "76", "84", "84+"],
} as const;

/** No name is in both lists, so a class also tells the sex category. */
export const WEIGHT_CLASSES = [...CLASSES_BY_SEX.male, ...CLASSES_BY_SEX.female] as const;
export type WeightClass = (typeof WEIGHT_CLASSES)[number];

const OPEN_CLASS: Record<Sex, WeightClass> = { male: "120+", female: "84+" };

/** The IPF class. Limits are inclusive: 83.00 kg is 83, and 83.01 kg is 93. */
export function weightClassOf(sex: Sex, bodyweightKg: number): WeightClass {
  return CLASSES_BY_SEX[sex].find((name) => bodyweightKg <= parseFloat(name)) ?? OPEN_CLASS[sex];
}

export const UNITS = ["kg", "lb"] as const;
export type Unit = (typeof UNITS)[number];

const KILOGRAMS_IN: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

export function toKilograms(amount: number, unit: Unit): number {
  return amount * KILOGRAMS_IN[unit];
}

export function fromKilograms(kilograms: number, unit: Unit): number {
  return kilograms / KILOGRAMS_IN[unit];
}

/** The weight on the bar, to 0.5 of the viewer's unit. For display only. */
export function shownLoad(weightKg: number, unit: Unit): number {
  return Math.round(fromKilograms(weightKg, unit) * 2) / 2;
}

/** A bodyweight, to 0.1 of the viewer's unit. For display only. */
export function shownBodyweight(bodyweightKg: number, unit: Unit): number {
  return Math.round(fromKilograms(bodyweightKg, unit) * 10) / 10;
}

export function formatLoad(weightKg: number, unit: Unit): string {
  return `${shownLoad(weightKg, unit)} ${unit}`;
}

export function formatBodyweight(bodyweightKg: number, unit: Unit): string {
  return `${shownBodyweight(bodyweightKg, unit)} ${unit}`;
}

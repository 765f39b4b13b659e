import type { Sex } from "./vocabulary";

const LIGHTEST_KG = 40;

/** Coefficients run from the constant term up to the fourth power of bodyweight. */
const CURVES: Record<Sex, { coefficients: number[]; heaviestKg: number }> = {
  male: {
    coefficients: [-307.75076, 24.0900756, -0.1918759221, 0.0007391293, -0.000001093],
    heaviestKg: 210,
  },
  female: {
    coefficients: [-57.96288, 13.6175032, -0.1126655495, 0.0005158568, -0.0000010706],
    heaviestKg: 150,
  },
};

/** The DOTS points of a weight, to two decimals. */
export function dotsPoints(sex: Sex, bodyweightKg: number, weightKg: number): number {
  const { coefficients, heaviestKg } = CURVES[sex];
  const clampedKg = Math.min(Math.max(bodyweightKg, LIGHTEST_KG), heaviestKg);
  const divisor = coefficients.reduceRight((sum, term) => sum * clampedKg + term, 0);
  return Math.round(((weightKg * 500) / divisor) * 100) / 100;
}

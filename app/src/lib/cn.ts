import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const merge = extendTailwindMerge({
  extend: { theme: { borderRadius: ["card", "control", "inner"] } },
  // Line heights are ratios here, so a change of size keeps them.
  override: { conflictingClassGroups: { "font-size": [] } },
});

/** Joins class names; of two that set the same property, the later wins. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}

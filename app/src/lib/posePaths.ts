import type { PoseFrame } from "@sidejudge/core";
import { SKELETON_BONES } from "@sidejudge/judge";
import type { Size } from "@sidejudge/pose";

/** Points to be joined by a line, as fractions of the frame. */
type Stroke = { x: number; y: number }[];

/** The model places hidden joints too, and those would be drawn as guesses. */
const MIN_VISIBILITY = 0.3;

export function bonesOf({ landmarks }: PoseFrame): Stroke[] {
  return SKELETON_BONES.map((ends) => ends.flatMap((joint) => landmarks[joint] ?? [])).filter(
    (ends) => ends.every(({ visibility }) => visibility >= MIN_VISIBILITY),
  );
}

/** SVG path data, in the frame's own pixels. */
export function strokesPath(strokes: Stroke[], { width, height }: Size): string {
  const place = ({ x, y }: Stroke[number]): string =>
    `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`;
  return strokes.flatMap((points) => points.map((to, at) => (at ? "L" : "M") + place(to))).join("");
}

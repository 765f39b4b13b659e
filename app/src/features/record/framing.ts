import { JOINT, type PoseFrame } from "@sidejudge/core";

export type Framing = "nobody" | "tooClose" | "offCentre" | "whole";

export const FRAMING_ADVICE: Record<Exclude<Framing, "whole">, string> = {
  nobody: "Step into the frame",
  tooClose: "Step back so your whole body is in frame",
  offCentre: "Move to the middle of the frame",
};

const EXTREMITIES = [JOINT.nose, JOINT.leftAnkle, JOINT.rightAnkle];

/** The model also reports joints beyond the frame as visible, so their places are checked too. */
export function framingOf(pose: PoseFrame | null, enoughVisible: boolean): Framing {
  if (!pose) return "nobody";
  const outside = (axis: "x" | "y"): boolean =>
    EXTREMITIES.some((joint) => Math.abs(pose.landmarks[joint]![axis] - 0.5) > 0.5);
  if (!enoughVisible || outside("y")) return "tooClose";
  return outside("x") ? "offCentre" : "whole";
}

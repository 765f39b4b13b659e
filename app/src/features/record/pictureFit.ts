import type { Size } from "@sidejudge/pose";

import type { Picture } from "@/services/device/camera/types";

/** A preview that hid more of the frame than this would mislead about what is being filmed. */
const MOST_CROPPED = 0.2;

export type PictureFit = {
  /** The preview's box, centred on the stage. It can be larger than the stage. */
  preview: Size;
  /** The same box before it is turned, in which landmarks are fractions of width and height. */
  upright: Size;
};

/** Fills the stage where that crops little, and otherwise shows the whole frame. */
export function fitPicture({ size, turnDeg }: Picture, stage: Size): PictureFit {
  const turn = (box: Size): Size =>
    Math.abs(turnDeg) === 90 ? { width: box.height, height: box.width } : box;
  const scales = [stage.width / turn(size).width, stage.height / turn(size).height];
  const [whole, filling] = [Math.min(...scales), Math.max(...scales)];
  const scale = whole >= filling * (1 - MOST_CROPPED) ? filling : whole;
  const upright = { width: size.width * scale, height: size.height * scale };
  return { preview: turn(upright), upright };
}

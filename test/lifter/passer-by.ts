import { type Figure, figureOf } from "./figure";
import { axesAt, cos, move, on, ORIGIN, sin } from "./space";

const BEHIND_M = 1.7;
const METRES_A_SECOND = 1.1;

/** Someone who walks across the picture to the right, `tS` after passing behind the lifter. */
export function passerBy(yawDeg: number, tS: number): Figure {
  const axes = axesAt(0, yawDeg + 90);
  const ground = {
    ...axes,
    origin: on({ ...axes, origin: ORIGIN }, BEHIND_M, 0, METRES_A_SECOND * tS),
  };
  const strideDeg = 330 * tS;
  return figureOf({
    trunk: { ...axes, origin: on(ground, 0, 0.905 + 0.02 * cos(2 * strideDeg), 0) },
    headPitchDeg: 0,
    foot: (sign) => ({
      ...axes,
      origin: on(
        ground,
        sign * 0.1,
        0.07 * Math.max(0, sign * cos(strideDeg)),
        sign * 0.27 * sin(strideDeg),
      ),
    }),
    kneeAim: () => axes.ahead,
    grip: (sign) => on(ground, sign * 0.25, 0.82, 0.04 - sign * 0.18 * sin(strideDeg)),
    elbowAim: () => move(ORIGIN, axes.ahead, -1),
  });
}

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** A turned square of an image: its centre and side in pixels, and its clockwise turn in radians. */
export type Region = Point & { side: number; angle: number };

/** The models were trained on crops that reach 1.25 body radii to each side of the hips. */
const SIDE_PER_RADIUS = 2.5;

/** The square that shows a body upright, from its hips and the point above its head. */
export function bodyRegion(hips: Point, crown: Point): Region {
  "worklet";
  const dx = crown.x - hips.x;
  const dy = crown.y - hips.y;
  const side = SIDE_PER_RADIUS * Math.hypot(dx, dy);
  return { x: hips.x, y: hips.y, side, angle: Math.atan2(dx, -dy) };
}

/** The smallest square that holds the whole image, turned by a number of quarter turns. */
export function wholeImageRegion(size: Size, quarterTurns: number): Region {
  "worklet";
  const side = Math.max(size.width, size.height);
  return { x: size.width / 2, y: size.height / 2, side, angle: (quarterTurns * Math.PI) / 2 };
}

export function turned(x: number, y: number, angle: number): Point {
  "worklet";
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: cos * x - sin * y, y: sin * x + cos * y };
}

/** Where a point of a region, in fractions of its side from its top left, lies in the image. */
export function toImagePoint(region: Region, u: number, v: number): Point {
  "worklet";
  const offset = turned(u - 0.5, v - 0.5, region.angle);
  return { x: region.x + offset.x * region.side, y: region.y + offset.y * region.side };
}

/** How far apart two regions' centres are, in their mean side. */
export function regionDistance(a: Region, b: Region): number {
  "worklet";
  return (2 * Math.hypot(a.x - b.x, a.y - b.y)) / (a.side + b.side);
}

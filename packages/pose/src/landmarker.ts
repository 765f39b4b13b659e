import { type Landmark, LANDMARK_COUNT, type Point3 } from "@sidejudge/core/body";

import { createModelInput, type ModelInput } from "./crop";
import { outputOfLength, sigmoid } from "./model";
import { bodyRegion, type Point, type Region, type Size, toImagePoint, turned } from "./region";

/** One body in one image. */
export type Sighting = {
  landmarks: Landmark[];
  world: Point3[];
  /** How plainly each joint shows in the pixels, 0 to 1. Visibility stays high even for a guess. */
  clarity: number[];
  /** Where the body is, and so where to look in the next image. */
  region: Region;
};

type HeatedPoint = Point & { heat: number };

const INPUT_SIDE = 256;
/** The 33 joints, the two points that give the next region, and four that nothing reads. */
const POINT_COUNT = 39;
const VALUES_PER_POINT = 5;
const HEATMAP_SIDE = 64;
const HEATMAP_REACH = 3;
const MIN_CONFIDENCE = 0.5;

export function createLandmarkerInput(): ModelInput {
  "worklet";
  return createModelInput(INPUT_SIDE, 0, "replicate");
}

/** Moves a point to the centre of the heat around it, where the heatmap is sure of it. */
function refined(heatmap: Float32Array, index: number, u: number, v: number): HeatedPoint {
  "worklet";
  const column = Math.floor(u * HEATMAP_SIDE);
  const row = Math.floor(v * HEATMAP_SIDE);
  const last = HEATMAP_SIDE - 1;
  if (column < 0 || row < 0 || column > last || row > last) return { x: u, y: v, heat: 0 };
  const right = Math.min(last, column + HEATMAP_REACH);
  const bottom = Math.min(last, row + HEATMAP_REACH);
  let sumX = 0;
  let sumY = 0;
  let total = 0;
  let peak = 0;
  for (let y = Math.max(0, row - HEATMAP_REACH); y <= bottom; y++) {
    for (let x = Math.max(0, column - HEATMAP_REACH); x <= right; x++) {
      const heat = sigmoid(heatmap[(y * HEATMAP_SIDE + x) * POINT_COUNT + index]!);
      sumX += x * heat;
      sumY += y * heat;
      total += heat;
      if (heat > peak) peak = heat;
    }
  }
  if (peak < MIN_CONFIDENCE) return { x: u, y: v, heat: peak };
  return { x: sumX / total / HEATMAP_SIDE, y: sumY / total / HEATMAP_SIDE, heat: peak };
}

/** The body that the landmark model saw in a cropped region, or null if it saw none. */
export function readSighting(
  outputs: Float32Array[],
  cropped: Region,
  size: Size,
): Sighting | null {
  "worklet";
  const presence = outputOfLength(outputs, 1)[0]!;
  if (!(presence >= MIN_CONFIDENCE)) return null;
  const points = outputOfLength(outputs, POINT_COUNT * VALUES_PER_POINT);
  const metres = outputOfLength(outputs, POINT_COUNT * 3);
  const heatmap = outputOfLength(outputs, HEATMAP_SIDE * HEATMAP_SIDE * POINT_COUNT);
  const pixelOf = (index: number): HeatedPoint => {
    const at = index * VALUES_PER_POINT;
    const { x, y, heat } = refined(
      heatmap,
      index,
      points[at]! / INPUT_SIDE,
      points[at + 1]! / INPUT_SIDE,
    );
    return { ...toImagePoint(cropped, x, y), heat };
  };

  const landmarks: Landmark[] = [];
  const world: Point3[] = [];
  const clarity: number[] = [];
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const pixel = pixelOf(index);
    clarity.push(pixel.heat);
    landmarks.push({
      x: pixel.x / size.width,
      y: pixel.y / size.height,
      z: ((points[index * VALUES_PER_POINT + 2]! / INPUT_SIDE) * cropped.side) / size.width,
      visibility: sigmoid(points[index * VALUES_PER_POINT + 3]!),
    });
    const { x, y } = turned(metres[index * 3]!, metres[index * 3 + 1]!, cropped.angle);
    world.push({ x, y, z: metres[index * 3 + 2]! });
  }
  const region = bodyRegion(pixelOf(LANDMARK_COUNT), pixelOf(LANDMARK_COUNT + 1));
  return { landmarks, world, clarity, region };
}

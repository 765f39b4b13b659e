import { type Region, type Size, toImagePoint, turned } from "./region";

export type PixelImage = Size & {
  data: Uint8Array;
  bytesPerRow: number;
  format: "rgb" | "rgba" | "bgra";
};

/** A model's square RGB input. It is filled again for every frame. */
export type ModelInput = {
  side: number;
  values: Float32Array<ArrayBuffer>;
  /** What the model takes for each of a channel's 256 levels. */
  levels: Float32Array;
  /** What lies beyond the image: black, or its nearest pixel. */
  border: "black" | "replicate";
};

export function createModelInput(
  side: number,
  black: number,
  border: ModelInput["border"],
): ModelInput {
  "worklet";
  const levels = new Float32Array(256);
  for (let level = 0; level < 256; level++) levels[level] = black + ((1 - black) * level) / 255;
  return { side, values: new Float32Array(side * side * 3), levels, border };
}

/** The columns of a row, as [first, past the last), at which `start + column * step` is in 0..max. */
function columnsWithin(start: number, step: number, max: number, side: number): [number, number] {
  "worklet";
  if (Math.abs(step) < 1e-9) return start >= 0 && start <= max ? [0, side] : [side, side];
  const first = Math.ceil(Math.min(-start / step, (max - start) / step));
  const past = Math.floor(Math.max(-start / step, (max - start) / step)) + 1;
  return [Math.max(0, first), Math.max(0, Math.min(side, past))];
}

function blackenBorder(image: Size, region: Region, input: ModelInput): void {
  "worklet";
  const { side, values, levels } = input;
  const step = turned(region.side / side, 0, region.angle);
  for (let row = 0; row < side; row++) {
    const start = toImagePoint(region, 0, row / side);
    const across = columnsWithin(start.x + 0.5, step.x, image.width, side);
    const down = columnsWithin(start.y + 0.5, step.y, image.height, side);
    const first = Math.min(side, Math.max(across[0], down[0]));
    const past = Math.min(across[1], down[1]);
    values.fill(levels[0]!, row * side * 3, (row * side + first) * 3);
    values.fill(levels[0]!, (row * side + past) * 3, (row + 1) * side * 3);
  }
}

/** Copies the nearest pixel. For the phone, whose interpreter pays for every operation in the loop. */
export function cropNearest(image: PixelImage, region: Region, input: ModelInput): void {
  "worklet";
  const { data, bytesPerRow } = image;
  const { side, values, levels } = input;
  const pixelBytes = image.format === "rgb" ? 3 : 4;
  const red = image.format === "bgra" ? 2 : 0;
  const blue = 2 - red;
  const maxX = image.width - 1;
  const maxY = image.height - 1;
  const { x: stepX, y: stepY } = turned(region.side / side, 0, region.angle);
  for (let row = 0, out = 0; row < side; row++) {
    const start = toImagePoint(region, 0, row / side);
    let x = start.x + 0.5;
    let y = start.y + 0.5;
    for (const end = out + side * 3; out < end; out += 3, x += stepX, y += stepY) {
      const at =
        (y < 0 ? 0 : y > maxY ? maxY : y | 0) * bytesPerRow +
        (x < 0 ? 0 : x > maxX ? maxX : x | 0) * pixelBytes;
      values[out] = levels[data[at + red]!]!;
      values[out + 1] = levels[data[at + 1]!]!;
      values[out + 2] = levels[data[at + blue]!]!;
    }
  }
  if (input.border === "black") blackenBorder(image, region, input);
}

/** Blends the four nearest pixels, as the models' training crops did. */
export function cropBilinear(image: PixelImage, region: Region, input: ModelInput): void {
  "worklet";
  const { data, bytesPerRow } = image;
  const { side, values, levels } = input;
  const pixelBytes = image.format === "rgb" ? 3 : 4;
  const swapped = image.format === "bgra";
  const step = turned(region.side / side, 0, region.angle);
  for (let row = 0, out = 0; row < side; row++) {
    const start = toImagePoint(region, 0, row / side);
    for (let column = 0; column < side; column++) {
      const x = Math.max(0, Math.min(image.width - 1, start.x + column * step.x));
      const y = Math.max(0, Math.min(image.height - 1, start.y + column * step.y));
      const shareX = x - (x | 0);
      const shareY = y - (y | 0);
      const right = shareX > 0 ? pixelBytes : 0;
      const below = shareY > 0 ? bytesPerRow : 0;
      const corner = (y | 0) * bytesPerRow + (x | 0) * pixelBytes;
      for (let channel = 0; channel < 3; channel++) {
        const at = corner + (swapped ? 2 - channel : channel);
        const top = data[at]! * (1 - shareX) + data[at + right]! * shareX;
        const bottom = data[at + below]! * (1 - shareX) + data[at + below + right]! * shareX;
        values[out++] = levels[(top + (bottom - top) * shareY + 0.5) | 0]!;
      }
    }
  }
  if (input.border === "black") blackenBorder(image, region, input);
}

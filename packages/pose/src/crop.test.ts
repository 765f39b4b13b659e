import { describe, expect, test } from "vitest";

import { createModelInput, cropBilinear, cropNearest, type PixelImage } from "./crop";
import type { Region } from "./region";

/** Four by four pixels in padded rows. Red counts the columns, green the rows. */
function gradient(format: PixelImage["format"]): PixelImage {
  const bytesPerRow = 20;
  const data = new Uint8Array(4 * bytesPerRow).fill(255);
  for (let pixel = 0; pixel < 16; pixel++) {
    const [x, y] = [pixel % 4, pixel >> 2];
    const rgb = [10 * x, 10 * y, 99];
    data.set(format === "bgra" ? rgb.reverse() : rgb, y * bytesPerRow + x * format.length);
  }
  return { data, width: 4, height: 4, bytesPerRow, format };
}

function pixelsOf(
  crop: typeof cropNearest,
  region: Partial<Region>,
  format: PixelImage["format"] = "rgb",
  border: "black" | "replicate" = "replicate",
) {
  const input = createModelInput(2, 0, border);
  crop(gradient(format), { x: 2, y: 2, side: 2, angle: 0, ...region }, input);
  const levels = Array.from(input.values, (value) => Math.round(value * 255));
  return [0, 3, 6, 9].map((at) => levels.slice(at, at + 3).join());
}

describe.each([cropNearest, cropBilinear])("%o", (crop) => {
  test.each(["rgb", "rgba", "bgra"] as const)("reads padded %s rows", (format) => {
    expect(pixelsOf(crop, {}, format)).toEqual(["10,10,99", "20,10,99", "10,20,99", "20,20,99"]);
  });

  test("sets a body upright whose head is to the right", () => {
    expect(pixelsOf(crop, { angle: Math.PI / 2 })).toEqual([
      "30,10,99",
      "30,20,99",
      "20,10,99",
      "20,20,99",
    ]);
  });

  test("fills in beyond the image as the model expects", () => {
    expect(pixelsOf(crop, { x: 0 })).toEqual(["0,10,99", "0,10,99", "0,20,99", "0,20,99"]);
    expect(pixelsOf(crop, { x: 0 }, "rgb", "black")).toEqual([
      "0,0,0",
      "0,10,99",
      "0,0,0",
      "0,20,99",
    ]);
  });
});

test("the bilinear crop blends neighbours", () => {
  expect(pixelsOf(cropBilinear, { x: 2.5, y: 2.2 })[0]).toBe("15,12,99");
});

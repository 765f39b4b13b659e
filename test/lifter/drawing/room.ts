import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import { type Lens, lensFor } from "../lens";
import type { FullScript } from "../script";
import { axesAt, cos, move, ORIGIN, point, sin } from "../space";
import { type Colour, type Look, lookNumbered } from "./looks";

const WALL_BEHIND_M = 3;

function css(colour: Colour): string {
  return `#${colour.toString(16).padStart(6, "0")}`;
}

/** In metres, with y up from the foot of the wall. */
function drawWall(context: SKRSContext2D, look: Look): void {
  function box(fill: string, x: number, y: number, width: number, height: number): void {
    context.fillStyle = fill;
    context.fillRect(x, y, width, height);
  }
  box(css(look.wall), -12, 0, 24, 12);
  box(css(look.band), -12, 0, 24, 1.05);
  box("#00000060", -12, 0, 24, 0.09);
  for (let x = -11.25; x < 12; x += 1.5) {
    box("#00000014", x - 0.008, 0, 0.016, 12);
    box("#4a4f57", x + 0.17, 2.57, 1.16, 0.56);
    for (const pane of [0.2, 0.575, 0.95]) box("#e4eef5", x + pane, 2.6, 0.35, 0.5);
  }
}

function drawPlatform(context: SKRSContext2D, lens: Lens): void {
  function patch(fill: string, corners: [x: number, z: number][]): void {
    context.fillStyle = fill;
    context.beginPath();
    for (const { x, y } of corners.map(([x, z]) => lens.project(point(x, 0, z))))
      context.lineTo(x, y);
    context.fill();
  }
  function strip(fill: string, from: number, to: number): void {
    patch(fill, [
      [from, -1.45],
      [to, -1.45],
      [to, 0.95],
      [from, 0.95],
    ]);
  }
  strip("#2a2b30", -1.15, 1.15);
  strip("#b8976a", -0.6, 0.6);
  for (const x of [-0.6, -0.3, 0, 0.3]) strip("#0000000e", x, x + 0.15);
  // Faint discs of growing size make one soft shadow.
  for (let size = 0.16; size < 0.5; size += 0.03) {
    patch(
      "#00000009",
      Array.from({ length: 36 }, (_, step) => [1.2 * size * sin(10 * step), size * cos(10 * step)]),
    );
  }
}

/** The empty gym's RGBA pixels. Its wall faces the camera from every side. */
export function drawRoom(script: FullScript): Uint8ClampedArray {
  const { width, height } = script;
  const lens = lensFor(script);
  const context = createCanvas(width, height).getContext("2d");
  context.fillStyle = "#4b4d54";
  context.fillRect(0, 0, width, height);

  const foot = lens.project(move(ORIGIN, axesAt(0, script.yawDeg).ahead, -WALL_BEHIND_M));
  context.setTransform(foot.pxPerM, 0, 0, -foot.pxPerM, foot.x, foot.y);
  drawWall(context, lookNumbered(script.look));
  context.resetTransform();
  drawPlatform(context, lens);

  const [x, y] = [width / 2, height / 2];
  const vignette = context.createRadialGradient(x, y, 0, x, y, Math.hypot(x, y));
  vignette.addColorStop(0.35, "#00000000");
  vignette.addColorStop(1, "#00000070");
  context.fillStyle = vignette;
  context.fillRect(0, 0, width, height);
  return context.getImageData(0, 0, width, height).data;
}

// Draws the mark into the app's icon, favicon and splash: `npx tsx dev/draw-icons.ts`.
import sharp from "sharp";

import { inProject } from "./paths";
import tokens from "../app/src/lib/tokens.json";

const { page, ink, lime } = tokens.colors;

type Picture = {
  pixels: number;
  /** The mark's share of the picture's width. */
  markShare: number;
  /** The ground's corner radius, as a share of the width. Without it the ground is clear. */
  groundRadius?: number;
};

const PICTURES: Record<string, Picture> = {
  "icon.png": { pixels: 1024, markShare: 0.78, groundRadius: 0 },
  // Android may crop to a circle of 61% of this one's width.
  "adaptive-icon.png": { pixels: 1024, markShare: 0.54 },
  "splash.png": { pixels: 1024, markShare: 0.64 },
  "favicon.png": { pixels: 96, markShare: 0.92, groundRadius: 0.22 },
};

/** Three referee lights in their housing, 100 wide around the origin. */
const MARK = `
  <rect x="-48.5" y="-19" width="97" height="38" rx="19" fill="none" stroke="${ink}" stroke-width="3"/>
  ${[-28, 0, 28].map((x) => `<circle cx="${x}" r="11" fill="${lime}"/>`).join("")}`;

function drawing({ pixels, markShare, groundRadius }: Picture): string {
  const ground =
    groundRadius === undefined
      ? ""
      : `<rect x="-50" y="-50" width="100" height="100" rx="${groundRadius * 100}" fill="${page}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    ${ground}<g transform="scale(${markShare})">${MARK}</g></svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(drawing(picture)))
    .png({ compressionLevel: 9 })
    .toFile(inProject("app/assets", name));
}

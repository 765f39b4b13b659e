import { createModelInput, type ModelInput } from "./crop";
import { outputOfLength, sigmoid } from "./model";
import { bodyRegion, type Point, type Region, toImagePoint } from "./region";

export type Detection = { region: Region; score: number };

/** One anchor's guess, in fractions of the input. The detector's box is around the face. */
type Guess = { score: number; face: Point; faceSide: number; hips: Point; crown: Point };

const INPUT_SIDE = 224;
const ANCHOR_COUNT = 2254;
const VALUES_PER_ANCHOR = 12;
const ANCHOR_GRIDS = [
  { cells: 28, perCell: 2 },
  { cells: 14, perCell: 2 },
  { cells: 7, perCell: 6 },
];
const SAME_FACE_OVERLAP = 0.3;

export function createDetectorInput(): ModelInput {
  "worklet";
  return createModelInput(INPUT_SIDE, -1, "black");
}

function readGuess(boxes: Float32Array, index: number, anchor: Point, score: number): Guess {
  "worklet";
  const at = index * VALUES_PER_ANCHOR;
  const point = (offset: number): Point => ({
    x: boxes[at + offset]! / INPUT_SIDE + anchor.x,
    y: boxes[at + offset + 1]! / INPUT_SIDE + anchor.y,
  });
  const faceSide = boxes[at + 2]! / INPUT_SIDE;
  return { score, face: point(0), faceSide, hips: point(4), crown: point(6) };
}

function readGuesses(outputs: Float32Array[], minScore: number): Guess[] {
  "worklet";
  const boxes = outputOfLength(outputs, ANCHOR_COUNT * VALUES_PER_ANCHOR);
  const logits = outputOfLength(outputs, ANCHOR_COUNT);
  const minLogit = Math.log(minScore / (1 - minScore));
  const guesses: Guess[] = [];
  let index = 0;
  for (const { cells, perCell } of ANCHOR_GRIDS) {
    for (let inGrid = 0; inGrid < cells * cells * perCell; inGrid++, index++) {
      if (logits[index]! < minLogit) continue;
      const cell = Math.floor(inGrid / perCell);
      const x = ((cell % cells) + 0.5) / cells;
      const y = (Math.floor(cell / cells) + 0.5) / cells;
      guesses.push(readGuess(boxes, index, { x, y }, sigmoid(logits[index]!)));
    }
  }
  return guesses;
}

function faceOverlap(a: Guess, b: Guess): number {
  "worklet";
  const reach = (a.faceSide + b.faceSide) / 2;
  const along = (gap: number): number =>
    Math.max(0, Math.min(reach - Math.abs(gap), a.faceSide, b.faceSide));
  const shared = along(a.face.x - b.face.x) * along(a.face.y - b.face.y);
  return shared / (a.faceSide * a.faceSide + b.faceSide * b.faceSide - shared);
}

function weightedPoint(guesses: Guess[], key: "hips" | "crown", scanned: Region): Point {
  "worklet";
  let x = 0;
  let y = 0;
  let weight = 0;
  for (const guess of guesses) {
    x += guess[key].x * guess.score;
    y += guess[key].y * guess.score;
    weight += guess.score;
  }
  return toImagePoint(scanned, x / weight, y / weight);
}

/** Everyone whom the detector found in the scanned region, surest first. */
export function readDetections(
  outputs: Float32Array[],
  scanned: Region,
  minScore: number,
): Detection[] {
  "worklet";
  const people: Guess[][] = [];
  for (const guess of readGuesses(outputs, minScore).sort((a, b) => b.score - a.score)) {
    const person = people.find((guesses) => faceOverlap(guesses[0]!, guess) > SAME_FACE_OVERLAP);
    if (person) person.push(guess);
    else people.push([guess]);
  }
  return people.map((guesses) => ({
    score: guesses[0]!.score,
    region: bodyRegion(
      weightedPoint(guesses, "hips", scanned),
      weightedPoint(guesses, "crown", scanned),
    ),
  }));
}

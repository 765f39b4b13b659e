/** Runs a model on its input, and gives all its outputs in any order. */
export type SyncModel = (input: Float32Array<ArrayBuffer>) => Float32Array[];
export type AsyncModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

export type PoseModels<Model> = { detector: Model; landmarker: Model };

/** Runtimes order a model's outputs differently, but no two outputs have the same length. */
export function outputOfLength(outputs: Float32Array[], length: number): Float32Array {
  "worklet";
  const output = outputs.find((candidate) => candidate.length === length);
  if (!output) throw new Error(`The pose model gave no output of ${length} values.`);
  return output;
}

export function sigmoid(logit: number): number {
  "worklet";
  return 1 / (1 + Math.exp(-logit));
}

import type { AsyncModel, PoseModels } from "./model";
import { withoutMask } from "./prune-model";

type LiteRtTensor = { toTypedArray(): Float32Array | Int32Array | Uint8Array; delete(): void };

type LiteRtModel<Tensor> = {
  getInputDetails(): readonly { shape: Int32Array }[];
  run(inputs: Tensor[]): Promise<LiteRtTensor[]>;
};

/** The part of `@litertjs/core` that is used here. Its `loadLiteRt` must have finished. */
type LiteRtModule<Tensor> = {
  Tensor: { fromTypedArray(values: Float32Array<ArrayBuffer>, shape?: Int32Array): Tensor };
  loadAndCompile(
    model: Uint8Array,
    options: { accelerator: "wasm" },
  ): Promise<LiteRtModel<NoInfer<Tensor>>>;
};

export async function compileModel<Tensor extends LiteRtTensor>(
  liteRt: LiteRtModule<Tensor>,
  source: Uint8Array,
): Promise<AsyncModel> {
  const model = await liteRt.loadAndCompile(source, { accelerator: "wasm" });
  const shape = model.getInputDetails()[0]?.shape;
  return async (values) => {
    // Tensors live in WebAssembly memory, which no garbage collector frees.
    const input = liteRt.Tensor.fromTypedArray(values, shape);
    const outputs = await model.run([input]).finally(() => input.delete());
    const copies = outputs.map((output) => output.toTypedArray());
    outputs.forEach((output) => output.delete());
    return copies.filter((copy) => copy instanceof Float32Array);
  };
}

/** Compiles both models from the bytes of their files. */
export async function compilePoseModels<Tensor extends LiteRtTensor>(
  liteRt: LiteRtModule<Tensor>,
  sources: PoseModels<Uint8Array>,
): Promise<PoseModels<AsyncModel>> {
  const [detector, landmarker] = await Promise.all([
    compileModel(liteRt, sources.detector),
    compileModel(liteRt, withoutMask(sources.landmarker)),
  ]);
  return { detector, landmarker };
}

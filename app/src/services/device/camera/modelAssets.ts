import landmarker from "@mediapipe/pose/pose_landmark_full.tflite";
import detector from "@mediapipe/pose/pose_solution_packed_assets.data";
import type { PoseModels } from "@sidejudge/pose";
import { Asset } from "expo-asset";

/** In an Android release build a bundled asset has no path until it is copied out of the package. */
async function locate(source: number): Promise<string> {
  const asset = await Asset.fromModule(source).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Where the bundled weights are: files on a phone, paths on our own server in a browser. */
export async function locateModels(): Promise<PoseModels<string>> {
  return { detector: await locate(detector), landmarker: await locate(landmarker) };
}

import type { View } from "react-native";

import { blobAtUrl } from "./browserFiles";
import type { Snapshot } from "./sharing.types";

export async function takeSnapshot(view: View): Promise<Snapshot> {
  // In a browser the library brings a whole HTML renderer, which no other screen needs.
  const { captureRef } = await import("react-native-view-shot");
  const uri = await captureRef(view, { format: "png", result: "data-uri" });
  return { uri, file: await blobAtUrl(uri) };
}

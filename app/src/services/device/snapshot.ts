import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Snapshot } from "./sharing.types";

/** Draws a view to a PNG, at the screen's own pixel density. */
export async function takeSnapshot(view: View): Promise<Snapshot> {
  const captured = await captureRef(view, { format: "png", result: "tmpfile" });
  // Android gives a URI, and iOS a bare path.
  const uri = captured.startsWith("/") ? `file://${captured}` : captured;
  return { uri, file: { uri, name: "snapshot.png", type: "image/png" } };
}

import { publicFileUrl } from "./publicFile";

/** Fetches Skia from our own server. Nothing that imports Skia may load before this is done. */
export async function loadChartEngine(): Promise<void> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: publicFileUrl });
}

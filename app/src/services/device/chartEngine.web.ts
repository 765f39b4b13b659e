/** Fetches Skia from our own server. Nothing that imports Skia may load before this is done. */
export async function loadChartEngine(): Promise<void> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  // Metro's development server keeps the public folder at its root.
  await LoadSkiaWeb({
    locateFile: publicFileUrl,
  });
}

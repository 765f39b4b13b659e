import { Asset, requestPermissionsAsync } from "expo-media-library";

/** Adds a video to the photo library, which names it by itself. Add-only permission is enough. */
export async function saveVideoToPhotos({ uri }: { uri: string; stem: string }): Promise<void> {
  const { granted } = await requestPermissionsAsync(true);
  if (!granted) throw new Error("Sidejudge may not add to Photos.");
  await Asset.create(uri);
}

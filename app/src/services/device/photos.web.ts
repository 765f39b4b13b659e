import { download, mediaFileAt } from "./browserFiles";

/** A browser cannot reach the photo library, so the video goes to its downloads. */
export async function saveVideoToPhotos({
  uri,
  stem,
}: {
  uri: string;
  stem: string;
}): Promise<void> {
  download(await mediaFileAt(uri, stem));
}

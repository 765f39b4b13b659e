import { File } from "./expo-file-system";

/** What each share sheet was opened with. */
export const shareSheets: { name: string; mimeType?: string; bytes: Uint8Array }[] = [];

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string }): Promise<void> {
  const file = new File(uri);
  shareSheets.push({ name: file.name, mimeType, bytes: file.bytesSync() });
}

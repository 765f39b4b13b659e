import { launchImageLibraryAsync } from "expo-image-picker";

import type { FormFile } from "@/services/api/client";

/** Opens the system's picker, which needs no permission. Null where the user backed out. */
export async function pickSquarePicture(): Promise<FormFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  const picture = assets?.[0];
  if (!picture) return null;
  // Only a browser hands over the file itself.
  return (
    picture.file ?? { uri: picture.uri, name: "picture", type: picture.mimeType ?? "image/jpeg" }
  );
}

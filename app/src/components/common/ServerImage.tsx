import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { serverUrl } from "@/services/api";

import type { ServerImageProps } from "./ServerImage.types";

/** Covers its parent. */
export function ServerImage({ path, borderRadius }: ServerImageProps): ReactElement {
  // The signature changes from one answer to the next, and the picture does not.
  const [cacheKey] = path.split("?");
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: serverUrl(path), cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit="cover"
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}

import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import { serverUrl } from "@/services/api";

type ServerImageProps = Omit<ImageProps, "source"> & {
  /** A signed path, as the API gives it. */
  path: string;
};

export function ServerImage({ path, ...props }: ServerImageProps): ReactElement {
  // The signature changes from one answer to the next, and the picture does not.
  const [cacheKey] = path.split("?");
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: serverUrl(path), cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit="cover"
      {...props}
    />
  );
}

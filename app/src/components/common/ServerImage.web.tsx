import type { ReactElement } from "react";

import { serverUrl } from "@/services/api";

import type { ServerImageProps } from "./ServerImage.types";

/** In a browser expo-image measures the page as it renders, which makes a list of them stutter. */
export function ServerImage({ path, borderRadius }: ServerImageProps): ReactElement {
  return (
    <img
      // A reused row must not show its last picture while the next one loads.
      key={path.split("?")[0]}
      alt=""
      src={serverUrl(path)}
      className="absolute inset-0 size-full object-cover"
      style={{ borderRadius }}
      onLoad={({ currentTarget }) => currentTarget.classList.remove("hidden")}
      onError={({ currentTarget }) => currentTarget.classList.add("hidden")}
    />
  );
}

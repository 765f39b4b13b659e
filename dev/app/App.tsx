// The development entry. Metro puts it in the place of the app's own, in development bundles only.
import type { ReactElement } from "react";

import { App as ReleaseApp } from "@/App";

import { localPushService } from "./localPushService";

export function App(): ReactElement {
  return <ReleaseApp pushService={localPushService} />;
}

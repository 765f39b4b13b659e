import { useCallback, useEffect, useState } from "react";

import { watchForeground } from "@/services/device/foreground";
import { permissions } from "@/services/device/permissions";
import type { PermissionStatus } from "@/services/device/permissions.types";

type CaptureAccess = Record<"camera" | "microphone", PermissionStatus>;

async function readAccess(how: "status" | "request"): Promise<CaptureAccess> {
  const camera = await permissions[how]("camera");
  const microphone = await permissions[camera === "granted" ? how : "status"]("microphone");
  return { camera, microphone };
}

/** The permissions for filming, null until known. `request` also prompts for those still open. */
export function useCaptureAccess(how: "status" | "request"): {
  access: CaptureAccess | null;
  refresh: () => void;
} {
  const [access, setAccess] = useState<CaptureAccess | null>(null);
  const refresh = useCallback(() => void readAccess(how).then(setAccess), [how]);
  useEffect(refresh, [refresh]);

  const refused = access?.camera === "denied";
  useEffect(() => {
    if (!refused) return undefined;
    // Android's own prompt also ends in a return to the app, so asking here would never end.
    return watchForeground(async () => {
      if ((await permissions.status("camera")) === "granted") refresh();
    });
  }, [refused, refresh]);

  return { access, refresh };
}

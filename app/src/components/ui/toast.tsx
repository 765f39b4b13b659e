import type { ReactElement } from "react";

import { COLORS, FONTS } from "@/lib/theme";
import { messageOf } from "@/services/api/errors";

import { toast, Toaster } from "./toast-library";

export { toast };

const SHOWN_MS = 3000;

const TOAST_TEXT = { color: COLORS.ink, fontFamily: FONTS.strong, fontSize: 14 };
const TOAST_BOX = { backgroundColor: COLORS.raised, borderColor: COLORS.firm, borderWidth: 1 };

export function toastError(error: unknown): void {
  const message = messageOf(error);
  // With the message as its id, a repeated failure shows once.
  toast.error(message, { id: message });
}

export function ToastHost(): ReactElement {
  return (
    <Toaster
      theme="dark"
      position="top-center"
      duration={SHOWN_MS}
      toastOptions={{ style: { ...TOAST_BOX, ...TOAST_TEXT }, titleStyle: TOAST_TEXT }}
    />
  );
}

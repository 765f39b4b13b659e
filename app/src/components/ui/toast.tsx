import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS, FONTS } from "@/lib/theme";
import { messageOf } from "@/services/api/errors";

import { toast, Toaster } from "./toast-library";

export { toast };

const SHOWN_MS = 3000;

/** Leaves the header's Back and Done within reach. */
const BELOW_HEADER = 64;

const TOAST_TEXT = { color: COLORS.ink, fontFamily: FONTS.strong, fontSize: 14 };
const TOAST_BOX = { backgroundColor: COLORS.raised, borderColor: COLORS.firm, borderWidth: 1 };

export function toastError(error: unknown): void {
  const message = messageOf(error);
  // With the message as its id, a repeated failure shows once.
  toast.error(message, { id: message });
}

export function ToastHost(): ReactElement {
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  // In a narrow browser window only `mobileOffset` counts.
  const placement = { offset: top, mobileOffset: { top } };
  return (
    <Toaster
      {...placement}
      theme="dark"
      position="top-center"
      duration={SHOWN_MS}
      toastOptions={{ style: { ...TOAST_BOX, ...TOAST_TEXT }, titleStyle: TOAST_TEXT }}
    />
  );
}

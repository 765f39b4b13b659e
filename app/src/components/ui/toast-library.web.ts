import { createElement, type ReactElement } from "react";
import { createPortal } from "react-dom";
import { Toaster as Sonner, type ToasterProps } from "sonner";

export { toast } from "sonner";

/** Within the app's root, a toast would lie under an open sheet. */
export function Toaster(props: ToasterProps): ReactElement {
  return createPortal(createElement(Sonner, props), document.body);
}

import { useLayoutEffect } from "react";
import { Keyboard } from "react-native";

/** A phone's system does this by itself. */
export function pressOnSpace(_press: () => void): object {
  return {};
}

/** Closes a keyboard that would cover the new layer, before a field in it can take the focus. */
export function useLayerFocus(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}

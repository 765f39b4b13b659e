import type { ComponentType } from "react";
import { View } from "react-native";

import type { BoxProps } from "./plain.types";

export { Text as PlainText } from "react-native";

/** A view that only lays out its children. In a browser it costs a list's row less than `View`. */
export const Box: ComponentType<BoxProps> = View;

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

type SkeletonGroupProps = { className?: string; children: ReactNode };

/** Tells screen readers that its skeletons are loading. It takes focus, so that keys can scroll it. */
export function SkeletonGroup(props: SkeletonGroupProps): ReactElement {
  return <View accessible role="progressbar" aria-label="Loading" tabIndex={0} {...props} />;
}

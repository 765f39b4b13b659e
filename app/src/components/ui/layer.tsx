import { type ReactElement, type ReactNode, type Ref, useId, useLayoutEffect } from "react";
import { View, type ViewProps } from "react-native";
import { create } from "zustand";

import { useLayerFocus } from "./keyboard";
import { FadeIn } from "./motion";

/** The lowest first. */
const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Android has no modal views, so whatever lies under the top layer hides itself from TalkBack. */
function useTalkBackReach(layerId?: string): ViewProps["importantForAccessibility"] {
  return useOpenLayers(({ ids }) => (ids.at(-1) === layerId ? "auto" : "no-hide-descendants"));
}

/** Holds the screens that layers open over. */
export function UnderLayers({ children }: { children: ReactNode }): ReactElement {
  return (
    // If it could be flattened, each change of reach would move the screens to another native view.
    <View collapsable={false} importantForAccessibility={useTalkBackReach()} className="flex-1">
      {children}
    </View>
  );
}

// The web's portal hands its child a ref.
type LayerProps = { ref?: Ref<View>; children: ReactNode };

/** The scrim that sheets and dialogs fade in on, over the whole window. */
export function Layer({ ref, children }: LayerProps): ReactElement {
  const id = useId();
  useLayoutEffect(() => {
    useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);

  useLayerFocus();
  return (
    <View
      ref={ref}
      accessibilityViewIsModal
      importantForAccessibility={useTalkBackReach(id)}
      className="absolute inset-0 web:fixed"
    >
      <FadeIn>
        <View className="flex-1 bg-black/60">{children}</View>
      </FadeIn>
    </View>
  );
}

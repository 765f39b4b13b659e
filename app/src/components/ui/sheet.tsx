import * as Dialog from "@rn-primitives/dialog";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./icon-button";
import { Layer } from "./layer";
import { useCloseOnLeave } from "./use-close-on-leave";

const TALLEST_SHARE = 0.85;

type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Beside the title, such as Clear. */
  action?: ReactNode;
  footer?: ReactNode;
  /** Turn off for a list that scrolls by itself. The sheet then stands at its full height. */
  scroll?: boolean;
  /** On a phone these are drawn at the app's root, without the contexts around the sheet. */
  children: ReactNode;
};

export function Sheet({
  open,
  onClose,
  title,
  action,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const tallest = useWindowDimensions().height * TALLEST_SHARE;
  useCloseOnLeave(open, onClose);
  if (!open) return null;

  return (
    <Dialog.Root open onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <Layer>
          <Dialog.Overlay tabIndex={-1} className="absolute inset-0" />
          <KeyboardAvoidingView
            behavior="padding"
            className="w-full max-w-page flex-1 justify-end self-center md:justify-center"
            style={{ marginTop: insets.top }}
            pointerEvents="box-none"
          >
            <Dialog.Content
              // By default it claims every touch, and a phone scrolls nothing inside a view that has.
              onStartShouldSetResponder={undefined}
              className="shrink rounded-t-[20px] border border-b-0 border-line bg-card md:rounded-b-[20px] md:border-b"
              style={{
                maxHeight: tallest,
                height: scroll ? undefined : tallest,
                paddingBottom: insets.bottom,
              }}
            >
              <View className="min-h-[60px] flex-row items-center py-2 pl-4 pr-2">
                <Dialog.Title
                  role="heading"
                  aria-level={2}
                  className="min-w-0 flex-1 py-1.5 font-title text-[17px] text-ink"
                >
                  {title}
                </Dialog.Title>
                {action}
                <IconButton icon="x" label="Close" tone="muted" onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-5 px-4 pb-5 pt-1"
                >
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1">{children}</View>
              )}
              {footer && <View className="gap-2 border-t border-line p-4">{footer}</View>}
            </Dialog.Content>
          </KeyboardAvoidingView>
        </Layer>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

import * as AlertDialog from "@rn-primitives/alert-dialog";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Button } from "./button";
import { Layer } from "./layer";
import { useCloseOnLeave } from "./use-close-on-leave";

type ConfirmationProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays until the caller closes it, so that it can show `busy`. */
  onConfirm: () => unknown;
  destructive?: boolean;
  busy?: boolean;
};

export function Confirmation({
  open,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  destructive = false,
  busy = false,
}: ConfirmationProps): ReactElement | null {
  useCloseOnLeave(open, onClose);
  if (!open) return null;
  return (
    <AlertDialog.Root open onOpenChange={onClose} className="absolute">
      <AlertDialog.Portal>
        <Layer>
          {/* In large type the message can push the buttons beyond the screen. */}
          <ScrollView contentContainerClassName="w-full max-w-[400px] grow justify-center self-center px-6 py-16">
            <AlertDialog.Content
              aria-modal
              className="gap-2 rounded-card border border-firm bg-card p-5"
            >
              <AlertDialog.Title className="font-title text-[17px] text-ink">
                {title}
              </AlertDialog.Title>
              <AlertDialog.Description className="mb-3 font-text text-[14px] leading-[1.5] text-body">
                {message}
              </AlertDialog.Description>
              <AlertDialog.Cancel asChild disabled={busy}>
                <Button variant="outline" label={cancelLabel} onPress={onClose} />
              </AlertDialog.Cancel>
              <Button
                variant={destructive ? "destructive" : "primary"}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
              />
            </AlertDialog.Content>
          </ScrollView>
        </Layer>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

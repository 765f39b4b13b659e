import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/icon-button";

import type { Target } from "../rulings";
import { ReportSheet } from "./ReportSheet";

export function ReportButton(target: Target): ReactElement {
  // Once opened, the sheet stays mounted, so that closing it keeps what was typed.
  const [open, setOpen] = useState<boolean>();
  return (
    <>
      <IconButton
        icon="flag"
        iconSize={18}
        tone="muted"
        label={`Report ${target.targetType}`}
        onPress={() => setOpen(true)}
      />
      {open !== undefined && (
        <ReportSheet target={target} open={open} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/icon-button";

import type { ItemUnderReview } from "../rulings";
import { RulingSheet } from "./RulingSheet";

export function ModeratorMenu({ item }: { item: ItemUnderReview }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="shield"
        iconSize={18}
        tone="muted"
        label={`Moderate ${item.targetType}`}
        onPress={() => setOpen(true)}
      />
      {open && <RulingSheet item={item} onClose={() => setOpen(false)} />}
    </>
  );
}

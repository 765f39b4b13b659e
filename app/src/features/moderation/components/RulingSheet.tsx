import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/common/MenuRow";
import { Confirmation } from "@/components/ui/confirmation";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";

import { useRuling } from "../hooks/useRuling";
import { type ItemUnderReview, type Ruling, rulingsOn } from "../rulings";

type RulingSheetProps = { item: ItemUnderReview; onClose: () => void };

export function RulingSheet({ item, onClose }: RulingSheetProps): ReactElement {
  const [toConfirm, setToConfirm] = useState<Ruling | null>(null);
  const { mutate, isPending, variables } = useRuling(item, ({ done }) => {
    toast.success(done);
    onClose();
  });

  if (toConfirm) {
    return (
      <Confirmation
        open
        title={`${toConfirm.label}?`}
        message={toConfirm.effect}
        confirmLabel={toConfirm.label}
        destructive
        busy={isPending}
        onConfirm={() => mutate(toConfirm)}
        onClose={() => setToConfirm(null)}
      />
    );
  }
  return (
    <Sheet open title={`Moderate this ${item.targetType}`} onClose={onClose}>
      <View>
        {rulingsOn(item).map((ruling) => (
          <MenuRow
            key={ruling.action}
            icon={ruling.icon}
            label={ruling.label}
            detail={ruling.effect}
            destructive={ruling.adverse}
            busy={isPending && variables.action === ruling.action}
            onPress={() => (ruling.adverse ? setToConfirm(ruling) : mutate(ruling))}
          />
        ))}
      </View>
    </Sheet>
  );
}

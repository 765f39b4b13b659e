import type { ReactElement } from "react";
import { View } from "react-native";

import { PAGE_COLUMN } from "@/components/common/Screen";

import { useTakes } from "../hooks/useTakes";
import type { TakeStatus } from "../types";
import { TakeRow } from "./TakeRow";

/** What is moving comes first, then what needs the lifter. */
const URGENCY: TakeStatus[] = ["uploading", "analysing", "draft", "failed", "local"];

/** Docked above the tab bar while any lift is still on the device. */
export function QueueStrip(): ReactElement | null {
  const takes = useTakes();
  const [shown] = URGENCY.flatMap(
    (status) => takes.findLast((take) => take.status === status) ?? [],
  );
  if (!shown) return null;
  return (
    <View role="region" aria-label="Upload queue" className="border-t border-line bg-well">
      <View className={PAGE_COLUMN}>
        <TakeRow key={shown.lift.id} take={shown} others={takes.length - 1} />
      </View>
    </View>
  );
}

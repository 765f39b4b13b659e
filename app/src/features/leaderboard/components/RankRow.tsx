import { type BoardRow, formatBodyweight, formatLoad, type Unit } from "@sidejudge/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Box } from "@/components/ui/plain";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { cn } from "@/lib/cn";
import { formatDots, joinDetails } from "@/lib/format";
import { useLargeType } from "@/lib/useLargeType";

import { classLabel } from "../boardChoice";

const PODIUM_PLACES = 3;

function spoken(row: BoardRow, unit: Unit): string {
  return [
    `Rank ${row.rank}`,
    row.athlete.displayName,
    formatLoad(row.weightKg, unit),
    `bodyweight ${formatBodyweight(row.bodyweightKg, unit)}`,
    `${row.sex} ${classLabel(row.weightClass)} class`,
    `${formatDots(row.dots)} DOTS`,
    row.verified ? "verified" : "no badge",
  ].join(", ");
}

function Rank({ rank }: { rank: number }): ReactElement {
  const onPodium = rank <= PODIUM_PLACES;
  return (
    <Box
      className={cn(
        "min-h-7 min-w-7 items-center justify-center rounded-[8px] border",
        onPodium ? "border-lime/30 bg-lime/10" : "border-transparent",
      )}
    >
      <Text variant="number" tone={onPodium ? "lime" : "muted"} className="text-[14px]">
        {rank}
      </Text>
    </Box>
  );
}

export function ColumnHeads(): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-between border-b border-divider px-4 pb-2 pt-1">
      <Text variant="label">Athlete</Text>
      <Text variant="label">DOTS · Best</Text>
    </View>
  );
}

type RankRowProps = { row: BoardRow; onOpen: (row: BoardRow) => void };

export const RankRow = memo(function RankRow({ row, onOpen }: RankRowProps): ReactElement {
  const { id, unit } = useAccount();
  const largeType = useLargeType();
  const tone = row.athlete.id === id ? "lime" : "ink";
  const division = `${row.sex.charAt(0)}${row.weightClass}`;
  return (
    <Pressable
      role="button"
      aria-label={spoken(row, unit)}
      onPress={() => onOpen(row)}
      className="min-h-[68px] flex-row items-center gap-2.5 border-b border-divider px-4 py-2.5 active:bg-raised"
    >
      <Rank rank={row.rank} />
      {!largeType && <Avatar athlete={row.athlete} size={38} />}
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row items-center gap-1.5">
          <Text variant="row" tone={tone} numberOfLines={2} className="min-w-0 shrink">
            {row.athlete.displayName}
          </Text>
          {row.verified && <VerifiedBadge compact />}
        </Box>
        <Text variant="detail">
          {joinDetails(`BW ${formatBodyweight(row.bodyweightKg, unit)}`, division)}
        </Text>
      </Box>
      <Box className="items-end gap-0.5">
        <Text variant="number" tone={tone}>
          {formatDots(row.dots)}
        </Text>
        <Text variant="detail" tone="body" className="font-figure">
          {formatLoad(row.weightKg, unit)}
        </Text>
      </Box>
    </Pressable>
  );
});

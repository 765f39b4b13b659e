import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

import { ERASE_KEY, POINT_KEY } from "../numberEntry";

const ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [POINT_KEY, "0", ERASE_KEY],
];

const SPOKEN_NAMES: Record<string, string> = { [POINT_KEY]: "Point", [ERASE_KEY]: "Erase" };

export function Keypad({ onKey }: { onKey: (key: string) => void }): ReactElement {
  return (
    <View role="group" aria-label="Keypad" className="gap-2">
      {ROWS.map((row) => (
        <View key={row.join()} className="flex-row gap-2">
          {row.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={SPOKEN_NAMES[key] ?? key}
              onPress={() => onKey(key)}
              className={cn(
                "min-h-11 flex-1 items-center justify-center rounded-inner active:bg-selected",
                key in SPOKEN_NAMES ? "bg-well" : "bg-raised",
              )}
            >
              {key === ERASE_KEY ? (
                <Icon name="delete" size={21} tone="body" />
              ) : (
                <Text variant="number" className="font-mono text-[21px]">
                  {key}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

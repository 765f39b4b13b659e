import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Switch, type SwitchProps } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

/** Reaches through the screen's gutter, so that the divider runs from edge to edge. */
const ROW = "-mx-4 min-h-14 flex-row items-center gap-3 border-b border-divider px-4 py-1";

type MenuRowProps = {
  label: string;
  icon?: IconName;
  /** A line of explanation under the label. */
  detail?: string;
  value?: string;
  /** A control of its own, for a row that is not pressed as a whole. */
  trailing?: ReactNode;
  destructive?: boolean;
  busy?: boolean;
  onPress?: () => unknown;
};

export function MenuRow({
  label,
  icon,
  detail,
  value,
  trailing,
  destructive = false,
  busy = false,
  onPress,
}: MenuRowProps): ReactElement {
  const face = (
    <>
      {icon && <Icon name={icon} size={19} tone={destructive ? "red" : "muted"} />}
      <View className="flex-1 py-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="row" tone={destructive ? "red" : "ink"} className="max-w-full">
            {label}
          </Text>
          {value ? (
            <Text variant="detail" className="text-[12px]">
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text tone="muted" className="text-[13px]">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{face}</View>;

  return (
    <Pressable
      role="button"
      disabled={busy}
      onPress={() => onPress()}
      className={cn(ROW, "active:bg-raised")}
    >
      {face}
      {busy ? <Spinner label="Working" /> : <Icon name="chevron-right" size={17} tone="label" />}
    </Pressable>
  );
}

type SwitchRowProps = SwitchProps & Pick<MenuRowProps, "icon" | "detail">;

export function SwitchRow({ icon, detail, ...control }: SwitchRowProps): ReactElement {
  return (
    <MenuRow icon={icon} label={control.label} detail={detail} trailing={<Switch {...control} />} />
  );
}

import type { RepResult, RepTiming } from "@sidejudge/core";
import { speedLoss } from "@sidejudge/judge";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { CallLight } from "@/components/common/RefereeLights";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useLifterHeight } from "@/features/playback/hooks/useLifterHeight";
import { CALL_NAMES, type CallName, type FocusProps } from "@/features/playback/types";
import { CALL_TITLES, CALL_WORDS, describeMargin } from "@/features/playback/wording";
import { cn } from "@/lib/cn";

import { Findings } from "./Findings";

type RepProps = FocusProps & { rep: RepResult; heightCm: number | null };

function phasesOf(timing: RepTiming, heightCm: number | null): { label: string; value: string }[] {
  const { descentS, pauseS, ascentS, ascentSpeed } = timing;
  const times = Object.entries({ Down: descentS, Pause: pauseS, Up: ascentS }).flatMap(
    ([label, seconds]) => (seconds === null ? [] : { label, value: `${seconds.toFixed(1)} s` }),
  );
  if (heightCm === null || ascentSpeed === null) return times;
  return [
    ...times,
    { label: "Speed", value: `~${((ascentSpeed * heightCm) / 100).toFixed(2)} m/s` },
  ];
}

function CallButton({
  rep,
  name,
  heightCm,
  focus,
  onFocus,
}: RepProps & { name: CallName }): ReactElement {
  const margin = describeMargin(rep[name], rep.evidence[name], heightCm);
  const chosen = focus?.repIndex === rep.repIndex && focus.call === name;
  return (
    <Pressable
      role="button"
      aria-label={`Rep ${rep.repIndex + 1} ${name} ${CALL_WORDS[rep[name]]}, ${margin}`}
      onPress={() => onFocus({ repIndex: rep.repIndex, call: name })}
      className={cn(
        "min-h-11 flex-1 flex-row items-center gap-2.5 rounded-inner border px-3 py-2 active:bg-selected",
        chosen ? "border-lime/30 bg-lime/10" : "border-line bg-well",
      )}
    >
      <CallLight call={rep[name]} />
      <View className="flex-1">
        <Text tone="ink" className="font-strong text-[13px]">
          {`${CALL_TITLES[name]} ${CALL_WORDS[rep[name]]}`}
        </Text>
        <Text variant="detail" className="normal-case tracking-normal">
          {margin}
        </Text>
      </View>
    </Pressable>
  );
}

function RepRow(props: RepProps): ReactElement {
  const { rep, heightCm, onFocus } = props;
  const deciding = rep.depthOk && !rep.lockoutOk ? "lockout" : "depth";
  return (
    <View role="listitem" className="gap-1 border-b border-divider pb-3 pt-2">
      <Pressable
        role="button"
        onPress={() => onFocus({ repIndex: rep.repIndex, call: deciding })}
        className="min-h-12 flex-row flex-wrap content-center items-center gap-x-4 active:opacity-60"
      >
        <Text variant="row" className="grow">{`Rep ${rep.repIndex + 1}`}</Text>
        {phasesOf(rep.timing, heightCm).map(({ label, value }) => (
          <View key={label} className="items-end">
            <Text variant="detail" tone="label">
              {label}
            </Text>
            <Text variant="number" className="text-[13px]">
              {value}
            </Text>
          </View>
        ))}
      </Pressable>
      <View className="flex-row gap-2">
        {CALL_NAMES.map((name) => (
          <CallButton key={name} {...props} name={name} />
        ))}
      </View>
    </View>
  );
}

function scaleNote(own: boolean, heightCm: number | null): string {
  if (heightCm !== null) return "Centimetres and bar speed are estimates from your height.";
  return own
    ? "A margin in % is a share of your height. Set your height in Settings for centimetres and bar speed."
    : "A margin in % is a share of the lifter's height.";
}

type RepListProps = FocusProps & { reps: RepResult[]; lifterId: string };

export function RepList({ reps, lifterId, ...focusProps }: RepListProps): ReactElement | null {
  const own = useAccount().id === lifterId;
  const heightCm = useLifterHeight(lifterId);
  if (reps.length === 0) return null;
  const loss = speedLoss(reps);
  return (
    <Findings
      title="Reps"
      aside={loss === null ? undefined : `Bar speed loss ${Math.round(loss * 100)}%`}
      note={`Tap a call to see the frame that decided it. ${scaleNote(own, heightCm)}`}
    >
      {reps.map((rep) => (
        <RepRow key={rep.repIndex} rep={rep} heightCm={heightCm} {...focusProps} />
      ))}
    </Findings>
  );
}

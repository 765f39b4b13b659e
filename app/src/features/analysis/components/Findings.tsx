import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Section } from "@/components/common/Section";
import { Text } from "@/components/ui/text";

type FindingsProps = {
  title: string;
  aside?: string;
  note?: string;
  action?: ReactNode;
  children: ReactNode;
};

/** A titled list in a verdict, with a figure beside its title and small print below it. */
export function Findings({ title, aside, note, action, children }: FindingsProps): ReactElement {
  return (
    <Section
      title={title}
      action={aside ? <Text variant="detail">{aside}</Text> : null}
      className="gap-1"
    >
      <View role="list" aria-label={title}>
        {children}
      </View>
      {action}
      {note ? (
        <Text tone="label" className="pt-2 text-[13px]">
          {note}
        </Text>
      ) : null}
    </Section>
  );
}

type FindingRowProps = { leading?: ReactNode; title?: string; text: string; trailing?: ReactNode };

/** One line of a verdict: a mark, what was found, and perhaps a figure. */
export function FindingRow({ leading, title, text, trailing }: FindingRowProps): ReactElement {
  return (
    <View role="listitem" className="flex-row items-start gap-3 border-b border-divider py-3">
      {leading}
      <View className="flex-1 gap-0.5">
        {title ? <Text variant="row">{title}</Text> : null}
        <Text tone={title ? "muted" : "body"}>{text}</Text>
      </View>
      {trailing}
    </View>
  );
}

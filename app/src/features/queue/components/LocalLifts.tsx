import type { ReactElement } from "react";
import { View } from "react-native";

import { Section } from "@/components/common/Section";

import { TakeRow } from "./TakeRow";
import { useTakes } from "../hooks/useTakes";

/** The Profile's list of lifts that the server has not scored yet, newest first. */
export function LocalLifts(): ReactElement | null {
  const takes = useTakes();
  if (takes.length === 0) return null;
  return (
    <Section title="On this device">
      <View role="list" aria-label="Lifts on this device" className="-mx-4">
        {[...takes].reverse().map((take) => (
          <View key={take.lift.id} role="listitem" className="border-b border-divider">
            <TakeRow take={take} />
          </View>
        ))}
      </View>
    </Section>
  );
}

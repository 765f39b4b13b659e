import { type Gym, tidyLine } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { PagedList } from "@/components/common/PagedList";
import { PickerField } from "@/components/common/PickerField";
import { SearchBox } from "@/components/common/SearchBox";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import { GymRow } from "./GymRow";
import { NewGymForm } from "./NewGymForm";
import { useGymSearch } from "../hooks/useGymSearch";

type GymPickerProps = {
  value: Gym | null | undefined;
  onChange: (gym: Gym | null) => void;
  /** Where the user trains. With it they can also add a gym; without it this is a filter. */
  place?: { country: string; town: string };
};

export function GymPicker({ value, onChange, place }: GymPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={place ? "Gym (optional)" : "Gym"}
        value={value?.name}
        placeholder={place ? "Find or add your gym" : "Any gym"}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Choose a gym" scroll={false}>
        <GymFinder
          place={place}
          onChange={(gym) => {
            onChange(gym);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function GymFinder({ place, onChange }: Omit<GymPickerProps, "value">): ReactElement {
  const [text, setText] = useState("");
  const [adding, setAdding] = useState(false);
  const gyms = useGymSearch(text, place?.country);
  const name = tidyLine(text);

  if (place && adding) {
    return (
      <NewGymForm
        draft={{ ...place, name }}
        onCreated={onChange}
        onCancel={() => setAdding(false)}
      />
    );
  }
  return (
    <>
      <View className="px-4 pb-2">
        <SearchBox label="Search gyms" value={text} onChangeText={setText} />
      </View>
      <PagedList
        query={gyms}
        keyOf={(gym) => gym.id}
        renderItem={(gym) => <GymRow gym={gym} onPress={() => onChange(gym)} />}
        empty={
          // One line, which fits above the keyboard.
          <Text tone="muted" className="p-4 text-center">
            {name ? "No gym has that name yet." : "No gym has been added here yet."}
          </Text>
        }
      />
      {place && (
        <View className="border-t border-line p-4">
          <Button
            variant="outline"
            icon="plus"
            label="Add a new gym"
            onPress={() => setAdding(true)}
          />
        </View>
      )}
    </>
  );
}

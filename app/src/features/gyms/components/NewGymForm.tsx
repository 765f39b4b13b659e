import type { Gym } from "@sidejudge/core";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { CountryField } from "@/components/common/CountryField";
import { SaveButton } from "@/components/common/SaveButton";
import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";

import { useNewGymForm } from "../hooks/useNewGymForm";
import type { NewGym } from "../repositories/gymRepository";

type NewGymFormProps = { draft: NewGym; onCreated: (gym: Gym) => void; onCancel: () => void };

export function NewGymForm({ draft, onCreated, onCancel }: NewGymFormProps): ReactElement {
  const form = useNewGymForm(draft, onCreated);
  const { control } = form;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-4 pt-1">
      <TextField control={control} name="name" label="Gym name" autoCapitalize="words" />
      <TextField control={control} name="town" label="Gym's town" autoCapitalize="words" />
      <CountryField control={control} name="country" />
      <View className="gap-2">
        <SaveButton form={form} label="Add gym" />
        <Button label="Back to search" variant="ghost" onPress={onCancel} />
      </View>
    </ScrollView>
  );
}

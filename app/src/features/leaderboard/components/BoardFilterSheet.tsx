import { zodResolver } from "@hookform/resolvers/zod";
import { CLASSES_BY_SEX, type Sex } from "@sidejudge/core";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { FilterSheet } from "@/components/common/FilterSheet";
import { SwitchRow } from "@/components/common/MenuRow";
import { PlaceFilterFields } from "@/components/common/PlaceFilterFields";
import { ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Segments } from "@/components/ui/segments";
import { GymPicker } from "@/features/gyms/components/GymPicker";
import { SEX_CHOICES } from "@/lib/choices";
import type { FilterProps } from "@/navigation/useRouteFilter";

import { type BoardChoice, boardChoiceSchema, EVERYONE, isClassOf } from "../boardChoice";
import { useBoardGym } from "../hooks/useBoardGym";

const CATEGORIES = [{ value: null, label: "All" }, ...SEX_CHOICES];
const ANY_CLASS = { value: null, label: "Any" };

function VerifiedField({ total }: { total: boolean }): ReactElement {
  const { value, onChange } = useController<BoardChoice, "verifiedOnly">({
    name: "verifiedOnly",
  }).field;
  return (
    <SwitchRow
      label="Verified only"
      detail={total ? "A total always sums verified lifts." : "Only lifts that earned the badge."}
      checked={total || value}
      disabled={total}
      onChange={onChange}
    />
  );
}

function CategoryFields(): ReactElement {
  const sex = useController<BoardChoice, "sex">({ name: "sex" }).field;
  const weightClass = useController<BoardChoice, "class">({ name: "class" }).field;
  const offered = SEX_CHOICES.filter(({ value }) => !sex.value || value === sex.value);

  function chooseSex(next: Sex | null): void {
    sex.onChange(next);
    if (next && weightClass.value && !isClassOf(next, weightClass.value))
      weightClass.onChange(null);
  }

  return (
    <>
      <Field label="Sex category">
        <Segments
          label="Sex category"
          options={CATEGORIES}
          value={sex.value ?? null}
          onChange={chooseSex}
        />
      </Field>
      {offered.map(({ value: category, label: name }) => {
        const label = `${name} weight class · kg`;
        return (
          <Field key={category} label={label}>
            <ChipGroup
              label={label}
              options={[
                ANY_CLASS,
                ...CLASSES_BY_SEX[category].map((value) => ({ value, label: value })),
              ]}
              value={weightClass.value ?? null}
              onChange={weightClass.onChange}
            />
          </Field>
        );
      })}
    </>
  );
}

function GymFilterField(): ReactElement {
  const { value, onChange } = useController<BoardChoice, "gymId">({ name: "gymId" }).field;
  const { gym, remember } = useBoardGym(value);
  return (
    <GymPicker
      value={gym}
      onChange={(picked) => {
        if (picked) remember(picked);
        onChange(picked?.id ?? null);
      }}
    />
  );
}

type BoardFilterSheetProps = FilterProps<BoardChoice> & { onClose: () => void };

export function BoardFilterSheet({
  filter,
  onChange,
  onClose,
}: BoardFilterSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(boardChoiceSchema), defaultValues: filter });
  const cleared = { ...filter, ...EVERYONE, verifiedOnly: true };
  return (
    <FilterSheet form={form} cleared={cleared} onApply={onChange} onClose={onClose}>
      <VerifiedField total={filter.discipline === "total"} />
      <CategoryFields />
      <PlaceFilterFields />
      <GymFilterField />
    </FilterSheet>
  );
}

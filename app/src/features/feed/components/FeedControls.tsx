import { zodResolver } from "@hookform/resolvers/zod";
import { countryName, placeQuery } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { ChipRail } from "@/components/common/ChipRail";
import { FilterSheet } from "@/components/common/FilterSheet";
import { PlaceFilterFields } from "@/components/common/PlaceFilterFields";
import { Chip } from "@/components/ui/chip";
import { Segments } from "@/components/ui/segments";
import type { FilterProps } from "@/navigation/useRouteFilter";

import { ANYWHERE, type FeedFilter } from "../feedFilter";

const SCOPES = [
  { value: "followed", label: "Following" },
  { value: "discover", label: "Discover" },
] as const;

type PlaceSheetProps = FilterProps<FeedFilter> & { onClose: () => void };

function PlaceSheet({ filter, onChange, onClose }: PlaceSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(placeQuery), defaultValues: filter });
  return (
    <FilterSheet form={form} cleared={ANYWHERE} onApply={onChange} onClose={onClose}>
      <PlaceFilterFields />
    </FilterSheet>
  );
}

export function FeedControls({ filter, onChange }: FilterProps<FeedFilter>): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Segments
        label="Whose lifts"
        options={SCOPES}
        value={filter.scope}
        onChange={(scope) => onChange({ scope })}
        className="mx-4"
      />
      <ChipRail>
        <Chip
          icon="map-pin"
          label={filter.town ?? "Town"}
          selected={Boolean(filter.town)}
          onPress={() => setEditing(true)}
          onClear={() => onChange({ town: null })}
        />
        <Chip
          icon="globe"
          label={filter.country ? countryName(filter.country) : "Country"}
          selected={Boolean(filter.country)}
          onPress={() => setEditing(true)}
          onClear={() => onChange({ country: null })}
        />
      </ChipRail>
      {editing && (
        <PlaceSheet filter={filter} onChange={onChange} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

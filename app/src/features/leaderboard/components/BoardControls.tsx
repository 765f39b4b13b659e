import type { Board } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { ChipRail } from "@/components/common/ChipRail";
import { Chip } from "@/components/ui/chip";
import { pressOnSpace } from "@/components/ui/keyboard";
import { Segments } from "@/components/ui/segments";
import { DISCIPLINE_CHOICES } from "@/lib/choices";
import type { FilterProps } from "@/navigation/useRouteFilter";

import { type BoardChoice, narrowingsOf } from "../boardChoice";
import { BoardFilterSheet } from "./BoardFilterSheet";
import { useBoardGym } from "../hooks/useBoardGym";

const BOARD_OPTIONS: { value: Board; label: string }[] = [
  ...DISCIPLINE_CHOICES,
  { value: "total", label: "Total" },
];

export function BoardControls({ filter, onChange }: FilterProps<BoardChoice>): ReactElement {
  const [editing, setEditing] = useState(false);
  const { gym } = useBoardGym(filter.gymId);
  const edit = (): void => setEditing(true);
  const toggleVerified = (): void => onChange({ verifiedOnly: !filter.verifiedOnly });
  return (
    <>
      <Segments
        label="Discipline"
        options={BOARD_OPTIONS}
        value={filter.discipline}
        onChange={(discipline) => onChange({ discipline })}
        className="mx-4"
      />
      <ChipRail>
        <Chip icon="sliders" label="Filters" onPress={edit} />
        {narrowingsOf(filter, gym?.name).map(({ field, label }) => (
          <Chip
            key={field}
            selected
            label={label}
            onPress={edit}
            onClear={() => onChange({ [field]: null })}
          />
        ))}
        {filter.discipline !== "total" && (
          <Chip
            role="checkbox"
            aria-checked={filter.verifiedOnly}
            icon={filter.verifiedOnly ? "check" : undefined}
            label="Verified only"
            selected={filter.verifiedOnly}
            onPress={toggleVerified}
            {...pressOnSpace(toggleVerified)}
          />
        )}
      </ChipRail>
      {editing && (
        <BoardFilterSheet filter={filter} onChange={onChange} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

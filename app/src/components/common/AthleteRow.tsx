import type { AthleteSummary } from "@sidejudge/core";
import type { ReactElement, ReactNode } from "react";

import { formatPlace } from "@/lib/format";

import { Avatar } from "./Avatar";
import { MediaRow } from "./MediaRow";

type AthleteRowProps = { athlete: AthleteSummary; onPress?: () => void; action?: ReactNode };

export function AthleteRow({ athlete, ...props }: AthleteRowProps): ReactElement {
  return (
    <MediaRow
      leading={<Avatar athlete={athlete} />}
      title={athlete.displayName}
      detail={formatPlace(athlete)}
      {...props}
    />
  );
}

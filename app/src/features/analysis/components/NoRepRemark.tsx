import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { LiftDeletion } from "@/features/lifts/components/LiftDeletion";

import { Remark } from "./Remark";

/** A video without a rep is a scored lift all the same, so a stray one can take a record. */
export function NoRepRemark({ lift }: { lift: Lift }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  return (
    <Remark
      icon="help-circle"
      tone="amber"
      title="Filmed by accident?"
      text={`The judge saw no rep. The lift stays in your log${lift.isPR ? ", and counts as your PR," : ""} unless you delete it.`}
    >
      <Button variant="outline" label="Delete lift" onPress={() => setDeleting(true)} />
      <LiftDeletion liftId={lift.id} open={deleting} onClose={() => setDeleting(false)} />
    </Remark>
  );
}

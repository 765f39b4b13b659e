import type { NewLift } from "@sidejudge/core";
import type { ComponentProps, ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { shareSheet } from "@/services/device/sharing";
import type { SharedMedia } from "@/services/device/sharing.types";

import { useShareMedia } from "../hooks/useShareMedia";

type ShareButtonProps = Pick<ComponentProps<typeof Button>, "variant" | "size" | "className"> & {
  lift: Pick<NewLift, "discipline" | "recordedAt">;
  kind: SharedMedia["kind"];
  /** What the label calls it. */
  noun?: string;
  /** The button is off until there is one. */
  uri: string | null | undefined;
};

/** Shares a file, or says that it downloads it in a browser that cannot share. */
export function ShareButton({
  lift,
  kind,
  noun = kind,
  uri,
  ...look
}: ShareButtonProps): ReactElement {
  const { mutate, isPending } = useShareMedia(lift);
  return (
    <Button
      {...look}
      label={`${shareSheet() === "none" ? "Download" : "Share"} ${noun}`}
      busy={isPending}
      disabled={!uri}
      onPress={() => uri && mutate({ kind, uri })}
    />
  );
}

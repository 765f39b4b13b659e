import { zodResolver } from "@hookform/resolvers/zod";
import { type Lift, liftChangesSchema, VISIBILITIES, type Visibility } from "@sidejudge/core";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";
import { Segments } from "@/components/ui/segments";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useUpdateLift } from "@/features/lifts/hooks/useUpdateLift";
import { awaitsPost } from "@/features/lifts/posting";

const AUDIENCES: Record<Visibility, { label: string; effect: string; done: string }> = {
  public: {
    label: "Public",
    effect: "Anyone can see it in Discover, and it can stand on the leaderboard.",
    done: "Posted to Discover and your followers",
  },
  followers: {
    label: "Followers",
    effect: "Only your followers see it. It stays off the leaderboard.",
    done: "Posted for your followers",
  },
  private: {
    label: "Private",
    effect: "Only you see it. It still counts for your PRs.",
    done: "Saved as private",
  },
};

const OPTIONS = VISIBILITIES.map((value) => ({ value, label: AUDIENCES[value].label }));

const postSchema = liftChangesSchema
  .pick({ caption: true })
  .extend({ visibility: z.enum(VISIBILITIES) });

type PostSheetProps = {
  lift: Lift;
  open: boolean;
  onClose: () => void;
  /** Starts from who sees the lift now, where posting would start from Public. */
  editing?: boolean;
};

/** Sets a lift's caption and who sees it. Left mounted, it keeps what was typed when closed. */
export function PostSheet({ lift, open, onClose, editing = false }: PostSheetProps): ReactElement {
  const { mutate, isPending } = useUpdateLift(lift.id);
  const posting = !editing && awaitsPost(lift);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postSchema),
    values: { caption: lift.caption ?? "", visibility: posting ? "public" : lift.visibility },
  });
  const { value: visibility, onChange } = useController({ control, name: "visibility" }).field;

  const save = handleSubmit((changes) =>
    mutate(changes, {
      onSuccess() {
        const sameAudience = lift.hidden || (!posting && changes.visibility === lift.visibility);
        toast.success(sameAudience ? "Saved" : AUDIENCES[changes.visibility].done);
        onClose();
      },
    }),
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={posting ? "Post to Feed" : "Edit post"}
      footer={
        <Button
          size="large"
          label={posting && visibility !== "private" ? "Post" : "Save"}
          busy={isPending}
          onPress={save}
        />
      }
    >
      <View className="gap-2">
        <Segments label="Who sees it" options={OPTIONS} value={visibility} onChange={onChange} />
        <Text tone="muted">{AUDIENCES[visibility].effect}</Text>
      </View>
      <TextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Optional"
        multiline
      />
    </Sheet>
  );
}

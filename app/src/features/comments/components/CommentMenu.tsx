import type { LiftComment } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { Confirmation } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";
import { useAccount } from "@/features/account/hooks/useAccount";
import { ModeratorMenu } from "@/features/moderation/components/ModeratorMenu";
import { ReportButton } from "@/features/moderation/components/ReportButton";
import { commentUnderReview } from "@/features/moderation/rulings";

import { useDeleteComment } from "../hooks/useComments";

type CommentMenuProps = { comment: LiftComment };

function DeleteButton({ comment }: CommentMenuProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { mutate, isPending } = useDeleteComment(comment);
  const close = (): void => setAsking(false);
  return (
    <>
      <IconButton
        icon="trash-2"
        iconSize={18}
        tone="muted"
        label="Delete comment"
        onPress={() => setAsking(true)}
      />
      <Confirmation
        open={asking}
        title="Delete your comment?"
        message="This can't be undone."
        confirmLabel="Delete comment"
        destructive
        busy={isPending}
        onConfirm={() => mutate(undefined, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}

/** The one thing that a viewer can do about a comment: delete, moderate or report it. */
export function CommentMenu({ comment }: CommentMenuProps): ReactElement {
  const { id, isModerator } = useAccount();
  if (comment.userId === id) return <DeleteButton comment={comment} />;
  if (isModerator) return <ModeratorMenu item={commentUnderReview(comment)} />;
  return <ReportButton targetType="comment" targetId={comment.id} />;
}

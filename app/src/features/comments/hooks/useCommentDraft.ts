import { commentField } from "@sidejudge/core";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { create } from "zustand";

import { useAccount } from "@/features/account/hooks/useAccount";
import { countComment, liftKey } from "@/features/lifts/liftCache";
import { messageOf } from "@/services/api/errors";
import { readAgain } from "@/services/query/readAgain";

import { addComment, type NewComment } from "../repositories/commentRepository";

/** By account and lift. They outlive the screen, so that leaving it loses no text. */
const useDrafts = create<Record<string, NewComment | undefined>>(() => ({}));

/** With an id, sending again after a lost reply makes no second comment. Plain HTTP gives none. */
function draftOf(body: string): NewComment {
  return { id: globalThis.isSecureContext === false ? undefined : randomUUID(), body };
}

type CommentDraft = {
  text: string;
  /** Why the comment was not sent. */
  error: string | undefined;
  sending: boolean;
  edit: (text: string) => void;
  send: () => void;
};

export function useCommentDraft(liftId: string, onSent: () => void): CommentDraft {
  const client = useQueryClient();
  const key = `${useAccount().id}:${liftId}`;
  const draft = useDrafts((drafts) => drafts[key]) ?? { body: "" };
  const [error, setError] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: (comment: NewComment) => addComment(liftId, comment),
    meta: { silent: true },
    onError: (failure) => setError(messageOf(failure)),
    onSuccess(_comment, sent) {
      // Text that was typed since stays.
      if (useDrafts.getState()[key] === sent) useDrafts.setState({ [key]: undefined });
      countComment(client, liftId, 1);
      return readAgain(client, { queryKey: liftKey(liftId) });
    },
  });

  function edit(text: string): void {
    setError(undefined);
    useDrafts.setState({ [key]: draftOf(text) });
  }

  function send(): void {
    const fault = commentField.safeParse(draft.body).error?.issues[0]?.message;
    setError(fault);
    if (!fault) mutate(draft, { onSuccess: onSent });
  }

  return { text: draft.body, error, sending: isPending, edit, send };
}

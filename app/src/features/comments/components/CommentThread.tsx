import type { LiftSummary } from "@sidejudge/core";
import { type ReactElement, useEffect, useEffectEvent, useTransition } from "react";
import { View } from "react-native";

import { QueryView } from "@/components/common/QueryView";
import { Section } from "@/components/common/Section";
import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { formatCount, joinDetails } from "@/lib/format";
import { messageOf } from "@/services/api/errors";
import { itemsOf } from "@/services/query/usePagedQuery";

import { CommentItem } from "./CommentItem";
import { useComments } from "../hooks/useComments";

type CommentThreadProps = { lift: LiftSummary; onLoaded?: () => void };

/** A lift's comments, newest first. */
export function CommentThread({ lift, onLoaded }: CommentThreadProps): ReactElement {
  const thread = useComments(lift.id);
  const comments = itemsOf(thread.data);
  const [loadingEarlier, loadEarlier] = useTransition();
  const loaded = !thread.isPending;
  const announceLoaded = useEffectEvent(() => onLoaded?.());
  useEffect(() => {
    if (loaded) announceLoaded();
  }, [loaded]);

  return (
    <Section
      title={joinDetails("Comments", lift.commentCount > 0 && formatCount(lift.commentCount))}
    >
      <QueryView query={thread} skeleton={<Spinner label="Loading comments" />}>
        {() =>
          comments.length === 0 ? (
            <Text tone="muted">No comments yet. Be the first to add one.</Text>
          ) : (
            <View role="list" aria-label="Comments">
              {comments.map((comment) => (
                <CommentItem key={comment.id} comment={comment} />
              ))}
            </View>
          )
        }
      </QueryView>
      {thread.isFetchNextPageError && <FieldNote error={messageOf(thread.error)} />}
      {thread.hasNextPage && (
        <Button
          variant="outline"
          label="Show earlier comments"
          busy={loadingEarlier}
          onPress={() => loadEarlier(thread.loadMore)}
        />
      )}
    </Section>
  );
}

import { codePointLength, LIMITS, tidyProse } from "@sidejudge/core";
import type { ReactElement } from "react";
import { Keyboard, Platform, View } from "react-native";

import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import { InputBox } from "@/components/ui/input";
import { Text } from "@/components/ui/text";

import { useCommentDraft } from "../hooks/useCommentDraft";

const MOST = LIMITS.comment.max;
const COUNTED_FROM = MOST * 0.8;

type CommentComposerProps = { liftId: string; onSent: () => void };

export function CommentComposer({ liftId, onSent }: CommentComposerProps): ReactElement {
  const { text, error, sending, edit, send } = useCommentDraft(liftId, () => {
    Keyboard.dismiss();
    onSent();
  });
  const length = codePointLength(tidyProse(text));

  return (
    <>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <InputBox
            label="Add a comment"
            placeholder="Add a comment"
            multiline
            // On a phone this would cap the height, while a browser starts from it.
            numberOfLines={Platform.select({ web: 1 })}
            className="max-h-36 leading-6 web:[field-sizing:content]"
            value={text}
            invalid={Boolean(error)}
            onChangeText={edit}
          />
        </View>
        <View className="items-center gap-1.5">
          {length >= COUNTED_FROM && (
            <Text
              variant="detail"
              tone={length > MOST ? "red" : "muted"}
            >{`${length}/${MOST}`}</Text>
          )}
          <Button
            label="Send"
            variant={length > 0 ? "primary" : "outline"}
            className="min-h-[50px] min-w-[68px]"
            disabled={length === 0}
            busy={sending}
            onPress={send}
          />
        </View>
      </View>
      <FieldNote error={error} />
    </>
  );
}

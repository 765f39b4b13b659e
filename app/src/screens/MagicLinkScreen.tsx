import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EntryPage } from "@/features/auth/components/EntryPage";
import { useMagicLink } from "@/features/auth/hooks/useMagicLink";
import type { ScreenProps } from "@/navigation/routes";
import { useGoBack } from "@/navigation/useGoBack";
import { isWorthRetrying } from "@/services/api/errors";

export function MagicLinkScreen({ route, navigation }: ScreenProps<"MagicLink">): ReactElement {
  const token = route.params?.token;
  const leave = useGoBack();
  // This screen closes just before the sign-in, or it would keep a waiting link from opening.
  const link = useMagicLink(token, () => navigation.isFocused() && leave());

  if (!token || link.error) {
    return (
      <EntryPage
        eyebrow="Sign-in link"
        title="That link didn't work"
        pitch={link.error?.message ?? "A part of it is missing. Open it from the email again."}
      >
        <View className="gap-2">
          {isWorthRetrying(link.error) && <Button size="large" label="Retry" onPress={link.open} />}
          <Button variant="outline" label="Go back" onPress={leave} />
        </View>
      </EntryPage>
    );
  }
  return (
    <EntryPage
      eyebrow="Sign-in link"
      title={link.signedInAs ? "Use this link?" : "Signing you in"}
      pitch={
        link.signedInAs
          ? `You are signed in as ${link.signedInAs}. The link switches to the account that it was sent to.`
          : "This takes a moment."
      }
    >
      <View className="gap-2">
        <Button size="large" label="Use the link" busy={link.opening} onPress={link.open} />
        {!link.opening && <Button variant="ghost" label="Cancel" onPress={leave} />}
      </View>
    </EntryPage>
  );
}

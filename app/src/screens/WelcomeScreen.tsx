import { LIMITS } from "@sidejudge/core";
import type { ReactElement } from "react";

import { PublisherLinks } from "@/components/common/PublisherLinks";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { EntryPage } from "@/features/auth/components/EntryPage";
import { SignInFields } from "@/features/auth/components/SignInFields";
import { useSignInForm } from "@/features/auth/hooks/useSignInForm";
import { useSession } from "@/services/session/store";

export function WelcomeScreen(): ReactElement {
  const form = useSignInForm();
  const expelled = useSession((session) => session.expelled);

  if (form.linkSentTo) {
    return (
      <EntryPage
        eyebrow="Link sent"
        title="Check your email"
        pitch={`Open the link that we sent to ${form.linkSentTo}. It works once, within ${LIMITS.magicLinkMinutes} minutes.`}
      >
        <Text tone="muted">
          Forgot your password? Once you are in, choose a new one in Settings.
        </Text>
        <Button
          variant="outline"
          label="Send another link"
          onPress={() => form.chooseWay("link")}
        />
      </EntryPage>
    );
  }
  return (
    <EntryPage
      large
      eyebrow="The referee in your pocket"
      title="Sidejudge"
      pitch="Film a set. Get depth and lockout called, a form score with coaching, and your place on the DOTS leaderboard."
    >
      {expelled && (
        <Text role="status" tone="amber">
          You were signed out. Lifts on this device are kept, and upload when you sign in again.
        </Text>
      )}
      <SignInFields form={form} />
      <PublisherLinks />
    </EntryPage>
  );
}

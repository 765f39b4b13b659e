import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { Section } from "@/components/common/Section";
import { Confirmation } from "@/components/ui/confirmation";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useSignOut } from "@/features/auth/hooks/useSignOut";
import { useTakes } from "@/features/queue/hooks/useTakes";
import { countOf } from "@/lib/format";

import { useDeleteAccount } from "../hooks/useDeleteAccount";

function signOutMessage(unfinishedLifts: number): string {
  if (unfinishedLifts === 0) return "Your lifts and records stay in your account.";
  return `This device keeps ${countOf(unfinishedLifts, "unfinished lift")}, to send when you sign in here again.`;
}

export function AccountSettings(): ReactElement {
  const navigation = useNavigation();
  const { email, hasPassword } = useAccount();
  const takes = useTakes();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState<"signOut" | "delete" | null>(null);

  return (
    <Section title="Account" className="gap-0">
      <MenuRow
        icon="lock"
        label={hasPassword ? "Change password" : "Set a password"}
        onPress={() => navigation.navigate("Password")}
      />
      <MenuRow
        icon="log-out"
        label="Sign out"
        detail={email}
        onPress={() => setAsking("signOut")}
      />
      <MenuRow
        icon="trash-2"
        label="Delete account"
        destructive
        onPress={() => setAsking("delete")}
      />
      <Confirmation
        open={asking === "signOut"}
        onClose={() => setAsking(null)}
        title="Sign out?"
        message={signOutMessage(takes.length)}
        confirmLabel="Sign out"
        onConfirm={signOut}
      />
      <Confirmation
        open={asking === "delete"}
        onClose={() => setAsking(null)}
        title="Delete your account?"
        message="Your profile, lifts, videos and comments are hidden at once and erased within 30 days. This cannot be undone, so export your data first if you want to keep it."
        confirmLabel="Delete account"
        destructive
        busy={deletion.isPending}
        onConfirm={deletion.mutate}
      />
    </Section>
  );
}

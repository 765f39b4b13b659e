import type { ReactElement } from "react";
import { View } from "react-native";

import { PasswordField } from "@/components/common/PasswordField";
import { SaveButton } from "@/components/common/SaveButton";
import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";
import { Segments } from "@/components/ui/segments";

import type { SignInForm, WayIn } from "../hooks/useSignInForm";

const WAYS: { value: WayIn; label: string }[] = [
  { value: "signIn", label: "Sign in" },
  { value: "signUp", label: "Sign up" },
];

const SUBMIT_LABELS: Record<WayIn, string> = {
  signIn: "Sign in",
  signUp: "Create account",
  link: "Send the link",
};

export function SignInFields({ form }: { form: SignInForm }): ReactElement {
  const { control, way, chooseWay, submit } = form;
  const byLink = way === "link";
  return (
    <View className="gap-5">
      <Segments
        label="Account"
        options={WAYS}
        value={byLink ? "signIn" : way}
        onChange={chooseWay}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint={byLink ? "The link signs you in, also if you forgot your password." : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={byLink ? "send" : "next"}
        onSubmitEditing={byLink ? submit : () => form.setFocus("password")}
      />
      {!byLink && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          isNew={way === "signUp"}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <View className="gap-2">
        <SaveButton form={form} label={SUBMIT_LABELS[way]} />
        {form.linksOffered && (
          <Button
            variant="ghost"
            icon={byLink ? "lock" : "mail"}
            label={byLink ? "Use a password instead" : "Email me a sign-in link"}
            onPress={() => chooseWay(byLink ? "signIn" : "link")}
          />
        )}
      </View>
    </View>
  );
}

import { LIMITS } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { IconButton } from "@/components/ui/icon-button";

import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: TextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? `At least ${LIMITS.password.min} characters.` : undefined}
      suffix={
        <IconButton
          icon={shown ? "eye-off" : "eye"}
          label={shown ? "Hide characters" : "Show characters"}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { cn } from "@/lib/cn";
import { COLORS } from "@/lib/theme";

import { Field, FIELD_BOX, type FieldProps } from "./field";
import { Text } from "./text";

type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  /** A unit, or a control such as a clear button. */
  suffix?: ReactNode;
};

/** The bare box, for where its place says what it is. Screen readers still get the label. */
export function InputBox({
  label,
  invalid = false,
  leading,
  suffix,
  className,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View className={cn(FIELD_BOX, focused && "border-lime", invalid && "border-red")}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.label}
        cursorColor={COLORS.lime}
        selectionColor={COLORS.dimLime}
        textAlignVertical={props.multiline ? "top" : "center"}
        // Below 16 px, Safari zooms the page when the field takes focus.
        className={cn(
          "min-w-0 flex-1 self-stretch px-3.5 py-3 font-text text-[16px] text-ink web:outline-none",
          className,
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {typeof suffix === "string" ? (
        <Text variant="detail" className="pr-3.5 text-[13px]">
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </View>
  );
}

export type InputProps = Omit<InputBoxProps, "invalid"> & FieldProps;

export function Input({ error, hint, ...props }: InputProps): ReactElement {
  return (
    <Field label={props.label} error={error} hint={hint}>
      <InputBox invalid={Boolean(error)} {...props} />
    </Field>
  );
}

import { LIMITS } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { InputBox } from "@/components/ui/input";

type SearchBoxProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchBox(props: SearchBoxProps): ReactElement {
  return (
    <InputBox
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.search.max}
      className="pl-2.5"
      leading={
        <View className="pl-3.5">
          <Icon name="search" size={18} tone="label" />
        </View>
      }
      suffix={
        props.value !== "" && (
          <IconButton
            icon="x"
            label="Clear search"
            tone="muted"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}

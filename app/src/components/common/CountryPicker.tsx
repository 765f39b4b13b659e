import { FlashList } from "@shopify/flash-list";
import { countryName } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { findCountries } from "@/lib/findCountries";

import { EmptyView } from "./EmptyView";
import { PickerField } from "./PickerField";
import { SearchBox } from "./SearchBox";

type CountryPickerProps = {
  /** An ISO 3166 alpha-2 code. */
  value: string | null | undefined;
  onChange: (code: string | null) => void;
  /** Lets the choice be cleared, as in a filter. */
  optional?: boolean;
  error?: string;
};

export function CountryPicker({
  value,
  onChange,
  optional = false,
  error,
}: CountryPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Country"
        value={value ? countryName(value) : null}
        placeholder={optional ? "Any country" : "Choose a country"}
        error={error}
        onPress={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Choose a country" scroll={false}>
        <CountryList
          value={value}
          onChange={(code) => {
            onChange(code);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function CountryList({ value, onChange }: CountryPickerProps): ReactElement {
  const [text, setText] = useState("");
  return (
    <>
      <View className="px-4 pb-2">
        <SearchBox label="Search countries" value={text} onChangeText={setText} />
      </View>
      <FlashList
        data={findCountries(text)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyView icon="globe" message="No country has that name." />}
        renderItem={({ item: { code, name } }) => (
          <Pressable
            role="button"
            aria-label={name}
            onPress={() => onChange(code)}
            className="min-h-[52px] flex-row items-center gap-3 border-b border-line px-4 active:bg-raised"
          >
            <Text variant="detail">{code}</Text>
            <Text variant="row" tone={code === value ? "lime" : "ink"} className="flex-1">
              {name}
            </Text>
            {code === value && <Icon name="check" size={18} tone="lime" />}
          </Pressable>
        )}
      />
    </>
  );
}

import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { SCROLL_FROM_MARGINS } from "@/components/ui/wheel";
import { cn } from "@/lib/cn";
import { useGoBack } from "@/navigation/useGoBack";

/** Keeps content at a readable width on tablets and desktops. */
export const PAGE_COLUMN = "w-full max-w-page self-center";

type ScreenFrameProps = {
  title?: string;
  /** A tab has a large title, a pushed screen a way back, and a bare one no header. */
  kind?: "pushed" | "tab" | "bare";
  /** At the header's right. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a list that scrolls by itself. The content then has no gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

export function Screen({
  title,
  kind = "pushed",
  action,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      {...SCROLL_FROM_MARGINS}
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        // Under a tab, the tab bar keeps clear of the home bar.
        paddingBottom: kind === "tab" ? 0 : insets.bottom,
      }}
    >
      {kind === "tab" && <TabHeader title={title} action={action} />}
      {kind === "pushed" && <PushedHeader title={title} action={action} />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View className={cn(PAGE_COLUMN, "grow gap-6 p-4 pb-8", kind === "tab" && "pt-2")}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={cn(PAGE_COLUMN, "flex-1")}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-line">
            <View className={cn(PAGE_COLUMN, "gap-2 px-4 py-3")}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

type TitleBarProps = Pick<ScreenFrameProps, "title" | "action">;

function TabHeader({ title, action }: TitleBarProps): ReactElement {
  return (
    <View className={cn(PAGE_COLUMN, "min-h-[60px] flex-row items-center pl-4 pr-2 pt-1")}>
      <Text role="heading" aria-level={1} variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}

function PushedHeader({ title, action }: TitleBarProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View className="border-b border-line">
      <View className={cn(PAGE_COLUMN, "min-h-14 flex-row items-center gap-1 py-1 pl-1 pr-2")}>
        <IconButton icon="chevron-left" label="Back" onPress={goBack} />
        <Text
          role="heading"
          aria-level={1}
          variant="panel"
          numberOfLines={2}
          className="min-w-0 flex-1"
        >
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

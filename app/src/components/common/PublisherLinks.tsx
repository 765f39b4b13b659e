import type { ReactElement } from "react";
import { Linking, View } from "react-native";

import { Button } from "@/components/ui/button";
import { toastError } from "@/components/ui/toast";

/** The pages that the stores want in an app. Whoever publishes it names them when it is built. */
export function PublisherLinks(): ReactElement | null {
  const pages = [
    { label: "Terms", url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: "Privacy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
    { label: "Support", url: process.env.EXPO_PUBLIC_SUPPORT_URL },
  ].flatMap(({ label, url }) => (url ? { label, url } : []));
  if (pages.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      {pages.map(({ label, url }) => (
        <Button
          key={label}
          variant="ghost"
          label={label}
          // In a browser this opens a new tab, where expo-linking would leave the app.
          onPress={() => Linking.openURL(url).catch(toastError)}
        />
      ))}
    </View>
  );
}

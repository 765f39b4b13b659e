import "./global.css";
import "./page.css";
// These watch the sign-in and the network, whichever screens are opened.
import "@/features/record/repositories/recordPreferences";
import "@/services/device/connectivity";

import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/common/CrashBoundary";
import { GestureRoot } from "@/components/ui/gesture-root";
import { ToastHost } from "@/components/ui/toast";
import { FONT_FILES } from "@/lib/fonts";
import { Navigation } from "@/navigation/Navigation";
import { prepareOfflineStart } from "@/services/device/offlineStart";
import { type PushService, PushServiceContext } from "@/services/push/PushService";
import { AccountCacheProvider } from "@/services/query/AccountCacheProvider";
import { restoreSession, useSession } from "@/services/session/store";

void preventAutoHideAsync();
prepareOfflineStart();

export function App({ pushService }: { pushService?: PushService }): ReactElement | null {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const restored = useSession((session) => session.restored);
  useEffect(() => void restoreSession(), []);

  // With the system's faces, the app is still of use.
  if (!restored || !(fontsLoaded || fontFailure)) return null;

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <CrashBoundary message="Your lifts are safe.">
          <PushServiceContext value={pushService}>
            <AccountCacheProvider>
              <Navigation />
            </AccountCacheProvider>
          </PushServiceContext>
        </CrashBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import { hide as hideSplash } from "expo-splash-screen";
import type { ReactElement } from "react";

import { UnderLayers } from "@/components/ui/layer";
import { useStage } from "@/features/auth/hooks/useStage";
import { joinDetails } from "@/lib/format";
import { COLORS } from "@/lib/theme";
import { useSession } from "@/services/session/store";

import { AthleteServices } from "./AthleteServices";
import { LINKING } from "./linking";
import { RootStack } from "./RootStack";

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, primary: COLORS.lime },
};

/** The browser tab's title: "LiftDetail" gives "Lift Detail · Sidejudge". */
function pageTitle(_options: unknown, route?: { name: string }): string {
  return joinDetails(route?.name.replace(/\B[A-Z]/g, " $&"), "Sidejudge");
}

export function Navigation(): ReactElement {
  const stage = useStage();
  const accountId = useSession((session) => session.accountId);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={LINKING}
      documentTitle={{ formatter: pageTitle }}
      onReady={hideSplash}
    >
      <UnderLayers>
        <RootStack stage={stage} accountId={accountId} />
      </UnderLayers>
      {stage === "athlete" && <AthleteServices key={accountId} />}
      <PortalHost />
    </NavigationContainer>
  );
}

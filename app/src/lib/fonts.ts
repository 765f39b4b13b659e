// Each face comes from its own path: the packages' roots would bundle every weight.
import Feather from "@expo/vector-icons/Feather";
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold";
import { loadAsync } from "expo-font";

import { FONTS } from "./theme";

export const FONT_FILES: Record<string, string | number> = {
  [FONTS.text]: Archivo_400Regular,
  [FONTS.strong]: Archivo_600SemiBold,
  [FONTS.title]: Archivo_700Bold,
  [FONTS.display]: Archivo_800ExtraBold,
  [FONTS.mono]: IBMPlexMono_500Medium,
  [FONTS.figure]: IBMPlexMono_600SemiBold,
  ...Feather.font,
};

// A head start for App's `useFonts`, which also deals with a failure.
loadAsync(FONT_FILES).catch(() => null);

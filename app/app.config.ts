import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

import { version } from "./package.json";
import { colors } from "./src/lib/tokens.json";

const APP_ID = "app.sidejudge";

const CAMERA_REASON = "Sidejudge films your set and tracks your joints to call depth and lockout.";
const MICROPHONE_REASON = "Sidejudge records the sound of your set with the video.";
const SAVE_REASON = "Sidejudge saves the videos of your lifts to your photo library.";
const PICK_REASON = "Sidejudge uses the photo that you choose as your profile picture.";
const NETWORK_REASON = "Sidejudge connects to its server where that is on your own network.";

/** Android refuses plain HTTP in a release build, unless the build asks for it. */
const usesCleartextTraffic = /^\s*http:/.test(process.env.EXPO_PUBLIC_API_URL ?? "");

const config: ExpoConfig = {
  name: "Sidejudge",
  slug: "sidejudge",
  description: "Film a set, have it judged, and stand on the DOTS leaderboard.",
  version,
  scheme: "sidejudge",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: CAMERA_REASON,
      NSMicrophoneUsageDescription: MICROPHONE_REASON,
      NSLocalNetworkUsageDescription: NETWORK_REASON,
      // A backup holds the queued videos, and a restored phone needs their records to send them.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.page,
    },
    permissions: ["android.permission.CAMERA", "android.permission.RECORD_AUDIO"],
    // Libraries declare these, and the app neither draws over others nor reads the photo library.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: colors.page },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic } }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: colors.page },
    ],
    [
      "expo-media-library",
      { photosPermission: PICK_REASON, savePhotosPermission: SAVE_REASON, granularPermissions: [] },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PICK_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ["expo-audio", { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-asset",
    "expo-font",
    // The words are English, so a phone set to Arabic or Hebrew must not mirror the screens.
    ["expo-localization", { supportsRTL: false }],
    "expo-video",
  ],
};

// expo-notifications adds remote push, which is not used and which a free Apple ID cannot sign.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults["aps-environment"];
  return project;
});

/** Packages that ship ES modules or JSX, by the start of their names. */
const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "sonner-native",
  "standard-navigation",
];

/** Of those, the large ones without Flow or Expo's constants. Babel would take a minute over them. */
const PLAIN = [
  "react-native-(reanimated|gesture-handler|screens|svg|css-interop)",
  "react-native/Libraries/Renderer/implementations",
  "@react-navigation",
  "@shopify/flash-list",
  "sonner-native",
];

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  // One for each platform. On two cores the default is one in all.
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.native.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/../test/native/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/../test/native/stylesheet.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
    transform: {
      [`/node_modules/(${PLAIN.join("|")})/.+\\.[jt]sx?$`]:
        "<rootDir>/../test/native/transpile.cjs",
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  })),
};

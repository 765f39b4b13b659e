import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier/flat";

import { importDirections, TEST_FILES } from "./dev/import-directions.mjs";

const MISSING_ON_PHONES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "crypto" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
];

export default defineConfig([
  globalIgnores(["dist", "data", ".cache", "test-results", "app/{.expo,ios,android,public}"]),
  expo,
  prettier,
  {
    settings: {
      "import/resolver": { typescript: { project: "app/tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@sidejudge/**", group: "external" },
            { pattern: "@/**", group: "internal" },
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // The type checker covers these files.
      "import/namespace": "off",
    },
  },
  {
    // The type checker and every test accept these, and only a phone would throw.
    files: ["{app,packages/*}/src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_ON_PHONES.map((api) => ({ ...api, message: "React Native lacks it." })),
      ],
    },
  },
  // Only Expo's bundler needs each variable spelled out.
  { ignores: ["app/**", "dev/app/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  // Playwright reads a fixture's needs from the pattern of its first parameter.
  {
    files: ["test/browser/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  importDirections,
]);

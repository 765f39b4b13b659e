/** @import { Linter } from "eslint" */

export const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

/** @typedef {{ regex: string, message: string, allowTypeImports?: boolean, importNames?: string[] }} Ban */

/**
 * @param {string[]} files
 * @param {Ban[]} patterns
 * @returns {Linter.Config}
 */
function banImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

/** @type {Ban[]} */
const API_AND_STORAGE = [
  { regex: "services/api", importNames: ["callApi"], message: "Only repositories call the API." },
  {
    regex: "^(axios|idb-keyval|expo-secure-store|expo-file-system|@react-native-async-storage/)",
    message: "Only repositories and services reach the network or storage.",
  },
];

/** @type {Linter.Config[]} */
export const importDirections = [
  {
    files: ["{app,server,packages}/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            {
              target: ["app", "server", "packages"],
              from: ["dev", "test", "bench"],
              message: "Nothing shipped imports tooling.",
            },
            { target: "app", from: "server" },
            { target: "server", from: "app" },
            { target: "packages", from: ["app", "server"] },
          ],
        },
      ],
    },
  },
  banImports(
    ["packages/core/**"],
    [
      {
        regex: "^(?!\\.|zod$|countries-list$)",
        message: "Core runs everywhere: no React, Node or network.",
      },
    ],
  ),
  banImports(
    ["packages/core/src/body.ts"],
    [{ regex: ".", message: "Worklets import this file, so it imports nothing." }],
  ),
  banImports(
    ["packages/{pose,judge}/**"],
    [
      {
        regex: "^(?!\\.|@sidejudge/core)",
        allowTypeImports: true,
        message: "Pose and judge use only core.",
      },
    ],
  ),
  banImports(["app/src/features/*/hooks/**"], API_AND_STORAGE),
  banImports(
    ["app/src/{screens,navigation,components}/**", "app/src/features/*/components/**"],
    [
      ...API_AND_STORAGE,
      {
        regex: "/repositories/",
        allowTypeImports: true,
        message: "Screens and components call hooks.",
      },
    ],
  ),
];

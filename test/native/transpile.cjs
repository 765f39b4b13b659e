// A Jest transformer for libraries that need none of Babel's plugins.
const { transformSync } = require("esbuild");

module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: file.match(/\.(tsx?)$/)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      // As in Babel, a field that is only declared sets nothing.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};

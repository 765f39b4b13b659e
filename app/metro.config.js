const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ENTRY_FILE = path.join(__dirname, "index.ts");
const DEVELOPMENT_APP = path.join(__dirname, "../dev/app/App.tsx");

const config = getDefaultConfig(__dirname);

// The pose model's weights.
config.resolver.assetExts.push("tflite", "data");

// A browser compiles what it runs, so there a module waits until it is first used. One that must
// run at the start is imported bare, in App.tsx.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

// A development bundle starts from dev/app, which adds the stand-ins. A release never sees them.
if (process.env.NODE_ENV === "development") {
  config.watchFolders.push(path.dirname(DEVELOPMENT_APP));
  config.resolver.resolveRequest = (context, name, platform) =>
    context.dev && context.originModulePath === ENTRY_FILE && name === "@/App"
      ? { type: "sourceFile", filePath: DEVELOPMENT_APP }
      : context.resolveRequest(context, name, platform);
}

module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });

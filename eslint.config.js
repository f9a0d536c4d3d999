import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

const LAYER_ZONES = [
  { target: "./src", from: ["./dev", "./server"] },
  { target: "./src/components", from: ["./src/screens", "./src/app"] },
  {
    target: ["./src/store", "./src/api", "./src/database", "./src/audio", "./src/helpers"],
    from: ["./src/components", "./src/screens", "./src/hooks", "./src/services"],
  },
];

// Check that React Native or Expo provides a browser global before adding it here.
const NATIVE_GLOBALS = [
  "AbortController",
  "clearInterval",
  "clearTimeout",
  "console",
  "performance",
  "setInterval",
  "setTimeout",
  "URL",
  "URLSearchParams",
];
const UNAVAILABLE_GLOBALS = [...Object.keys(globals.browser), "Buffer"]
  .filter((name) => !NATIVE_GLOBALS.includes(name))
  .map((name) => ({ name, message: "It is not listed in NATIVE_GLOBALS, so Hermes may lack it." }));

export default defineConfig([
  { ignores: ["server/", "**/dist/", "**/.expo/", "android/", "ios/", "src/api/schema.d.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: { eqeqeq: "error", "prefer-const": "error", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-restricted-globals": ["error", ...UNAVAILABLE_GLOBALS],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Text", "Alert", "Button", "Switch", "Image"],
          message: "Use the shared component from src/components, or expo-image.",
        },
      ],
    },
  },
  { files: ["src/components/Text.js"], rules: { "no-restricted-imports": "off" } },
  { files: ["src/**/*.test.js", "test/**/*.js"], languageOptions: { globals: globals.jest } },
  {
    files: ["*.js", "**/*.cjs", "{bench,e2e,scripts,test}/**/*.js", "src/**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
]);

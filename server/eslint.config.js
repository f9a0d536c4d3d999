import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

export default [
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.nodeBuiltin },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [{ target: "./src", from: ["./dev", "./test"] }] },
      ],
    },
  },
];

import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

/** Each layer may import from the layers after it, and never from those before it. */
function oneWay(root, layers) {
  const paths = (layer) => layer.map((folder) => `${root}/${folder}`);
  return layers.slice(1).map((layer, index) => ({
    target: paths(layer),
    from: paths(layers.slice(0, index + 1).flat()),
  }));
}

export default defineConfig(
  { ignores: ["**/dist", "**/.expo", ".yarn", "mobile/public", "mobile/expo-env.d.ts"] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { "import-x": importX },
    languageOptions: { globals: globals.node },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "mobile/tsconfig.json" })],
    },
    rules: { eqeqeq: "error", "import-x/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            ...oneWay("backend/src", [
              ["routes", "middleware"],
              ["services"],
              ["repositories", "workers"],
              ["db"],
            ]),
            { target: "backend/src/recognition", from: "backend/src", except: ["./recognition"] },
            ...oneWay("mobile", [
              ["app"],
              ["src/components"],
              ["src/hooks"],
              ["src/store"],
              ["src/services"],
              ["src/lib"],
            ]),
          ],
        },
      ],
    },
  },
  {
    files: ["shared/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(?!\\.|zod$)", message: "The shared rules import zod and nothing of a platform." },
          ],
        },
      ],
    },
  },
  { files: ["mobile/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  { files: ["mobile/**/*.test.tsx", "mobile/**/testing/**"], languageOptions: { globals: globals.jest } },
);

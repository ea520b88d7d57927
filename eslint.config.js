import js from "@eslint/js";
import i18next from "eslint-plugin-i18next";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import { builtinModules } from "node:module";
import tseslint from "typescript-eslint";

const otherWorkspaceFiles = {
  regex: "^(\\.\\./)+(core|backend|frontend|tools|e2e)/",
  message: "Import another workspace by its package name.",
};
const nodeModules = {
  regex: `^(node:.*|${builtinModules.join("|")})$`,
  message: "This code runs on the phone, which has no Node modules.",
};
const uiLibraries = {
  regex: "^(@?expo|@?react)",
  message: "Only the frontend may import React or Expo.",
};
const workspaces = (...names) => ({
  regex: `^@ride-tracker/(${names.join("|")})`,
  message: "Imports run one way, towards core.",
});
const forbidImports = (files, ...patterns) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [otherWorkspaceFiles, ...patterns] },
    ],
  },
});

const notInHermes = "Node has this and Hermes does not, so no test would fail.";

export default defineConfig(
  { ignores: ["**/dist", "**/.expo", "data", "frontend/{ios,android,public}"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.{js,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["frontend/*.js", "frontend/test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*/src/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  forbidImports(
    ["core/src/**"],
    nodeModules,
    uiLibraries,
    workspaces("backend", "frontend", "tools"),
  ),
  forbidImports(
    ["frontend/src/**"],
    nodeModules,
    workspaces("backend", "tools"),
  ),
  forbidImports(
    ["backend/src/**"],
    uiLibraries,
    workspaces("frontend", "tools"),
  ),
  forbidImports(["tools/src/**"], uiLibraries, workspaces("frontend")),
  {
    files: ["core/src/**", "frontend/src/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...[
          "Buffer",
          "CompressionStream",
          "DecompressionStream",
          "TextDecoder",
          "crypto",
        ].map((name) => ({ name, message: notInHermes })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { object: "globalThis", property: "crypto" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "Segmenter" },
          { property: "toSorted" },
        ].map((member) => ({ ...member, message: notInHermes })),
      ],
    },
  },
  {
    files: ["frontend/src/**"],
    plugins: { i18next, "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "(.*L|l)abel",
              "(.*H|h)int",
              "(.*T|t)itle",
              "(.*M|m)essage",
              "overline",
              "placeholder",
            ],
          },
        },
      ],
    },
  },
);

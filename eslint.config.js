import js from "@eslint/js";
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

// A folder may import only those before it.
const CORE_LAYERS = `async numbers text time geo contract units track map api ride store guidance privacy poster
  progress garage sensors routes trips files recorder sync repair archive sync-server in-memory-api`;
const FRONTEND_LAYERS = `utils constants i18n device api state account sync guidance sensors recorder context
  hooks components navigation`;

const inLayers = (source, layers, ...patterns) => [
  forbidImports([`${source}/**`], ...patterns),
  ...layers
    .split(/\s+/)
    .slice(0, -1)
    .map((layer, index) =>
      forbidImports([`${source}/${layer}/**`], ...patterns, {
        regex: `^(\\.\\./)+(${layers
          .split(/\s+/)
          .slice(index + 1)
          .join("|")})(/|$)`,
        message: `That folder builds on ${layer}. eslint.config.js has the order.`,
      }),
    ),
];

const textName = `/^(.*([Ll]abel|[Hh]int|[Tt]itle|[Mm]essage)|body|detail|footnote|headline|note|overline|placeholder)$/`;
const shownToRider = `:matches(${[
  ":matches(JSXElement, JSXFragment) > JSXExpressionContainer",
  `JSXAttribute[name.name=${textName}]`,
  `JSXAttribute[name.name=${textName}] > JSXExpressionContainer`,
  `Property[key.name=${textName}]`,
  "CallExpression[callee.name=showToast]",
]})`;
const choice = ":matches(ConditionalExpression, LogicalExpression)";
const words =
  ":matches(Literal[value=/\\p{L}/u], TemplateLiteral:has(> TemplateElement[value.cooked=/\\p{L}/u]))";
const untranslatedText = [
  "JSXText[value=/\\p{L}/u]",
  `${shownToRider} > ${words}`,
  `${shownToRider} > ${choice} > ${words}`,
  `${shownToRider} > ${choice} > ${choice} > ${words}`,
].map((selector) => ({
  selector,
  message: "A rider would see this literal string. Put it in i18n/texts.",
}));

const rawConnection = {
  selector: "MemberExpression[property.name=database]",
  message: "Use the store's own methods, such as `query` and `setting`.",
};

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
  inLayers(
    "core/src",
    CORE_LAYERS,
    nodeModules,
    uiLibraries,
    workspaces("backend", "frontend", "tools"),
  ),
  inLayers(
    "frontend/src",
    FRONTEND_LAYERS,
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
          "FinalizationRegistry",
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
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "no-restricted-syntax": ["error", ...untranslatedText, rawConnection],
    },
  },
);

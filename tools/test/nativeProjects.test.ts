import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { Language, Parser } from "web-tree-sitter";

// No check compiles native code. These generate both projects and parse what we changed in them.

const { resolve } = createRequire(import.meta.url);
const frontend = join(import.meta.dirname, "../../frontend");
const read = (...path) => readFileSync(join(...path), "utf8");

// Inside the app's folder, so that the copy finds the installed libraries.
mkdirSync(join(frontend, ".expo"), { recursive: true });
const app = mkdtempSync(join(frontend, ".expo", "generated-"));
afterAll(() => rmSync(app, { recursive: true }));
for (const part of [
  "app.config.ts",
  "package.json",
  "assets",
  "src/constants",
  "src/i18n/texts",
])
  cpSync(join(frontend, part), join(app, part), { recursive: true });

const run = (program, ...options) =>
  execFileSync(process.execPath, [resolve(program), ...options], {
    cwd: app,
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://rides.example.org",
    },
  });
run("expo/bin/cli", "prebuild", "--no-install");

await Parser.init();

async function parse(language, source) {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
    ),
  );
  return parser.parse(source).rootNode;
}

/** The text of the first declaration of this `type` that names `name` in its head, which must parse. */
function declaration(root, type, name) {
  const found = root
    .descendantsOfType(type)
    .find(({ text }) => text.split("{")[0].includes(name));
  expect(found.hasError, found.text).toBe(false);
  return found.text;
}

describe("Android", () => {
  const { modules, configuration } = JSON.parse(
    run(
      "expo-modules-autolinking/bin/expo-modules-autolinking",
      "resolve",
      "--platform",
      "android",
      "--json",
    ),
  );
  const linked = (name) =>
    modules.find(({ packageName }) => packageName === name);
  const sourceOf = (name, file) =>
    read(
      linked(name).projects[0].sourceDir,
      "src/main/java/expo/modules",
      file,
    );

  test("builds each patched library from source, in the version that its patch was read against", () => {
    const patches = readdirSync(join(frontend, "patches"));
    expect(patches).toEqual(
      configuration.buildFromSource.map(
        (name) => `${name}+${linked(name).packageVersion}.patch`,
      ),
    );
    expect(read(app, "android/settings.gradle")).toContain(
      "expoAutolinking.useExpoModules()",
    );
  });

  test("hands every fix straight to the task", async () => {
    const root = await parse(
      "kotlin",
      sourceOf(
        "expo-location",
        "location/taskConsumers/LocationTaskConsumer.kt",
      ),
    );
    const handler = declaration(
      root,
      "function_declaration",
      "handleLocationUpdate",
    );
    expect(handler).toContain("executeTaskWithLocationBundles(bundles)");
    expect(handler).not.toMatch(/reportLocations|defer|sLastTimestamp/);
  });

  test("holds the application's context, and keeps the runtime of a location task", async () => {
    const root = await parse(
      "java",
      sourceOf("expo-task-manager", "taskManager/TaskService.java"),
    );
    expect(
      declaration(root, "constructor_declaration", "TaskService"),
    ).toContain("new WeakReference<>(context.getApplicationContext())");
    expect(
      declaration(root, "method_declaration", "notifyTaskFinished"),
    ).toMatch(
      /"location"\.equals\(consumer\.taskType\(\)\)[^{]*if \(!locating && [^{]*\{\s*invalidateAppRecord/,
    );
    expect(
      sourceOf(
        "expo-location",
        "location/taskConsumers/LocationTaskConsumer.kt",
      ),
    ).toMatch(/fun taskType\(\): String \{\s*return "location"/);
  });
});

describe("iOS", () => {
  test("starts JavaScript at launch, without waiting for a scene", async () => {
    const root = await parse(
      "swift",
      read(app, "ios/BikeRideTracker/AppDelegate.swift"),
    );
    const launch = declaration(
      root,
      "function_declaration",
      "didFinishLaunchingWithOptions",
    );
    expect(launch).toMatch(
      /reactNativeFactory = factory.*initializeReactHost\(.*return super\.application/s,
    );
    expect(launch).not.toContain("startReactNative");
  });

  test("does so with the versions whose source showed that the scene then reuses the host", () => {
    const versionOf = (name) =>
      JSON.parse(read(resolve(`${name}/package.json`))).version;
    expect(["expo", "react-native"].map(versionOf)).toEqual([
      "57.0.34",
      "0.86.3",
    ]);
  });
});

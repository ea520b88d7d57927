import { ESLint } from "eslint";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";

const eslint = new ESLint({
  cwd: fileURLToPath(new URL("../..", import.meta.url)),
});

async function complaintsAbout(expression) {
  const [{ messages }] = await eslint.lintText(
    `export function Example(): unknown { return ${expression}; }`,
    { filePath: "frontend/src/navigation/screens/Example.tsx" },
  );
  return messages.map(({ message }) => message);
}

test.each([
  "<Text>Save</Text>",
  "<Text>OK</Text>",
  "<Screen footer={<Text>Saved</Text>} />",
  '<Text>{done ? "Saved" : t("a")}</Text>',
  "<Text>{`${count} rides`}</Text>",
  '<Button label="Save" />',
  '<View aria-label="Map" />',
  '<Row detail="Unknown" />',
  "<Section note={`${count} rides`} />",
  '<Notice actions={[{ label: "Retry" }]} />',
  'confirm({ title: "Delete?" })',
  "notify({ body: `${count} rides` })",
  'showToast("Saved")',
])("the linter refuses the untranslated text in %s", async (expression) => {
  expect(await complaintsAbout(expression)).toEqual([
    expect.stringMatching(/literal string/),
  ]);
});

test.each([
  '<Button icon="play" label={t("common.save")} />',
  "<Text>{`${from} · ${to}`}</Text>",
  'showToast(t(done ? "a.b" : `a.${c}`))',
  'confirm({ title: t("a.b"), tone: "error" })',
])("the linter accepts %s", async (expression) => {
  expect(await complaintsAbout(expression)).toEqual([]);
});

import { expect, test } from "vitest";
import { apiReference } from "./support/apiReference";
import { backendForTests } from "./support/backend";

const backend = backendForTests();

test("docs/api.md is current (npm run docs -w backend rewrites it)", async () => {
  await expect(await apiReference(backend.app.apiRoutes)).toMatchFileSnapshot(
    "../../docs/api.md",
  );
});

import { i18n } from "../src/i18n";
import { partName } from "../src/i18n/names";

test("a part's suggested name follows the language, and the rider's own does not", async () => {
  await i18n.changeLanguage("de");
  expect(
    ["Chain", "Cadena", "Waxed"].map((label) =>
      partName({ kind: "chain", label }),
    ),
  ).toEqual(["Kette", "Kette", "Waxed"]);
});

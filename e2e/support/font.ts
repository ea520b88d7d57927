import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** Stands Inter, which is as wide as the phones' fonts, in for whatever font this machine has. */
export async function installKnownFont({ context, page }) {
  const files = ["latin", "latin-ext", "cyrillic"].map((subset) => {
    const file = `@fontsource-variable/inter/files/inter-${subset}-wght-normal.woff2`;
    return readFileSync(fileURLToPath(import.meta.resolve(file)), "base64");
  });
  const install = (encoded) => {
    for (const file of encoded) {
      const bytes = Uint8Array.from(atob(file), (char) => char.charCodeAt(0));
      // The first name in react-native-web's list of system fonts.
      document.fonts.add(
        new FontFace("-apple-system", bytes, { weight: "100 900" }),
      );
    }
  };
  await context.addInitScript(install, files);
  await page.evaluate(install, files);
}

import { test } from "./support/fixtures";
import { installKnownFont } from "./support/font";
import { tryRegion } from "./support/region";
import { RIDER } from "./support/rider";
import * as legs from "./tour/legs";
import { seedAccount } from "./tour/seed";
import { Tour } from "./tour/Tour";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// Roles and contrast are the same in every language, and the length of words is not.
const longWords = (process.env.TOUR_LANGUAGES ?? "de ru").split(" ");
const VARIANTS = [
  { language: "en", colorScheme: "light", width: 390, axe: WCAG },
  { language: "en", colorScheme: "dark", width: 390, axe: ["color-contrast"] },
  ...longWords.map((language, index) => ({
    language,
    colorScheme: index % 2 ? "dark" : "light",
    width: 360,
  })),
];

for (const variant of VARIANTS) {
  const { language, colorScheme, width } = variant;
  const viewport = { width, height: width === 360 ? 740 : 844 };

  test.describe(() => {
    test.use({ phoneOptions: { locale: language, colorScheme, viewport } });

    test(`every screen is accessible and fits: ${language}, ${colorScheme}, ${width} wide`, async ({
      phone,
      backend,
    }) => {
      test.slow();
      const hasRegion = tryRegion(backend);
      await installKnownFont(phone);
      const tour = new Tour(phone, variant);
      await legs.signingUp(tour, backend);
      await legs.emptyTabs(tour);

      await backend.onOtherPhone(RIDER, seedAccount);
      await phone.open();
      await legs.progress(tour);
      await legs.trips(tour);

      await phone.open();
      if (hasRegion) await legs.routes(tour);
      await legs.riding(tour);
      await legs.garage(tour);
      await legs.profile(tour);
      await legs.publicPages(tour);
    });
  });
}

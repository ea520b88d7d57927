import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { SCREENSHOTS } from "../support/phone";
import { openTab, press } from "../support/rider";
import { layoutFaults } from "./layoutFaults";

function translator(language) {
  const file = `../../frontend/src/i18n/texts/${language}.json`;
  const translation = JSON.parse(readFileSync(new URL(file, import.meta.url)));
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Runs in the page. */
const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll("div")]
      .filter((box) => getComputedStyle(box).overflowY === "auto")
      .map((box) => box.scrollHeight - box.clientHeight),
  );

/** Drives the app by the keys of its texts, and inspects each stop. */
export class Tour {
  #count = 0;

  constructor(phone, { language, colorScheme, axe }) {
    this.phone = phone;
    this.page = phone.page;
    this.t = translator(language);
    this.axe = axe;
    this.folder = join(SCREENSHOTS, "tour", `${language}-${colorScheme}`);
  }

  /** The control whose name holds that text. */
  control(role, key, values?) {
    return this.page.getByRole(role, { name: this.t(key, values) });
  }

  press(key) {
    return press(this.page, this.t(key));
  }

  openTab(name) {
    return openTab(this.page, this.t(`tabs.${name}`));
  }

  text(key, values?) {
    return this.page.getByText(this.t(key, values)).filter({ visible: true });
  }

  /** Inspects the screen once `shown` is on it. A fault fails the test, and the tour goes on. */
  async stop(name, shown) {
    const { page } = this;
    await shown.first().waitFor();
    await expect(this.control("progressbar", "common.loading")).toHaveCount(0);
    const faults = async () => [
      ...(await page.evaluate(layoutFaults)),
      ...(this.axe ? await this.#violations() : []),
    ];
    // A second look lets a fade or a late layout finish.
    await expect.soft
      .poll(faults, { message: name, timeout: 15_000 })
      .toEqual([]);
    if (!process.env.CI) await this.#photograph(name);
  }

  async #violations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"], runOnly: this.axe })
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, "")}`),
    );
  }

  async #photograph(name) {
    const { page } = this;
    const number = String(++this.#count).padStart(2, "0");
    const save = async (suffix) => {
      if (await page.locator("canvas:visible").count())
        await page.waitForTimeout(800);
      const path = join(this.folder, `${number}-${name}${suffix}.png`);
      await page.screenshot({ path, scale: "css" });
    };
    await save("");
    const more = await page.evaluate(hiddenHeight);
    if (more < 200 || (await page.getByRole("dialog").count())) return;
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: height + Math.min(more, 1200),
    });
    await save("-whole");
    await page.setViewportSize({ width, height });
  }
}

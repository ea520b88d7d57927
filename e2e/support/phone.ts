import { chromium } from "@playwright/test";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { CHROMIUM_HINT, findChromium } from "../../scripts/chromium.js";
import { installFakeGps } from "./fakeGps";
import { installThumb } from "./thumb";

export const SCREENSHOTS = fileURLToPath(
  new URL("../screenshots", import.meta.url),
);

/** The app in a phone-sized Chromium whose storage outlives the process. `page` is new after each launch. */
export class Phone {
  /** Uncaught errors and requests to other origins; a test with any fails. */
  problems = [];
  page;
  context;
  #offline = false;
  #clockOffset = 0;

  constructor(profile, origin, options) {
    this.profile = profile;
    this.origins = [origin];
    this.options = options;
  }

  async launch(path = "/") {
    const executablePath = findChromium();
    if (!executablePath) throw new Error(CHROMIUM_HINT);
    const context = await chromium.launchPersistentContext(this.profile, {
      executablePath,
      args: [
        "--enable-unsafe-swiftshader",
        "--host-resolver-rules=MAP rides.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
      baseURL: this.origins[0],
      viewport: { width: 390, height: 844 },
      isMobile: true,
      hasTouch: true,
      locale: "en-GB",
      timezoneId: "Europe/Berlin",
      // It would copy the whole app into every fresh profile.
      serviceWorkers: "block",
      reducedMotion: "reduce",
      permissions: ["geolocation", "notifications", "clipboard-read"],
      ...this.options,
    });
    this.context = context;
    context.setDefaultTimeout(30_000);
    context.on("weberror", (event) => this.problems.push(event.error().stack));
    // Watched and not routed, since routing would turn the browser's cache off.
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol.startsWith("http") && !this.origins.includes(origin))
        this.problems.push(`Request to ${request.url()}`);
    });
    await context.addInitScript(installFakeGps);
    await context.addInitScript(installThumb);
    await this.#keepClockOffset(this.#clockOffset);
    this.page = context.pages()[0];
    await this.open(path);
    return this.page;
  }

  /** Loads the app. Offline its own files still load, as they would on a phone. */
  async open(path = "/") {
    if (!this.#offline) return void (await this.page.goto(path));
    await this.context.setOffline(false);
    const onlyAppFiles = (route) =>
      route.request().resourceType() === "xhr"
        ? route.abort("internetdisconnected")
        : route.fallback();
    await this.context.route("**", onlyAppFiles);
    await this.page.goto(path);
    // The first control appears once SQLite's own files have loaded too.
    await this.page.getByRole("button").first().waitFor();
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForFunction(() =>
      [...document.scripts].every(
        ({ src }) => !src || performance.getEntriesByName(src).length > 0,
      ),
    );
    await this.context.setOffline(true);
    await this.context.unroute("**", onlyAppFiles);
  }

  /** `kill -9` of the browser and all its processes. */
  async kill() {
    const session = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    const closed = once(this.context, "close");
    process.kill(
      -processInfo.find(({ type }) => type === "browser").id,
      "SIGKILL",
    );
    await closed;
  }

  /** Long enough for the app to store a draft. */
  pauseTyping() {
    return this.page.waitForTimeout(1500);
  }

  async killAndRelaunch() {
    await this.kill();
    return this.launch();
  }

  async setOffline(offline) {
    this.#offline = offline;
    await this.context.setOffline(offline);
  }

  /** Delivers `{t, lat, lon, altM?, speedMs?, accuracyM?}` as fixes from a second from now, many times faster than life. */
  async ride(points) {
    await this.page.waitForFunction(() => fakeGps.isWatched());
    await this.#keepClockOffset(
      await this.page.evaluate((fixes) => fakeGps.feed(fixes), points),
    );
  }

  /** Moves the page's date on without a fix. */
  advanceClock(ms) {
    return this.#keepClockOffset(this.#clockOffset + ms);
  }

  async #keepClockOffset(offset) {
    this.#clockOffset = offset;
    const apply = (value) => void (globalThis.clockOffset = value);
    await this.context.addInitScript(apply, offset);
    for (const page of this.context.pages()) await page.evaluate(apply, offset);
  }

  /** Saves `screenshots/NAME-light.png` and `NAME-dark.png` for a person to look at, so not in CI. */
  async screenshot(name) {
    if (process.env.CI) return;
    for (const colorScheme of ["dark", "light"]) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(900);
      await this.page.screenshot({
        path: join(SCREENSHOTS, `${name}-${colorScheme}.png`),
      });
    }
  }
}

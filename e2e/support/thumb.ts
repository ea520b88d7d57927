/**
 * Runs in the page. Playwright would tap one spot again sooner than any rider, which the app takes
 * for a double tap. It waits for a covered spot, so a pressed button's is covered for that long.
 */
export function installThumb() {
  addEventListener(
    "click",
    ({ target, clientX, clientY }) => {
      if (globalThis.tapsTwice || !target.closest?.("[role=button]")) return;
      const thumb = document.createElement("div");
      thumb.style.cssText = `position: fixed; z-index: 99999; width: 64px; height: 64px; left: ${clientX - 32}px; top: ${clientY - 32}px`;
      document.documentElement.append(thumb);
      setTimeout(() => thumb.remove(), 520);
    },
    true,
  );
}

export async function doubleTap(button) {
  const page = button.page();
  await button.click({ trial: true });
  await page.evaluate(() => (globalThis.tapsTwice = true));
  await button.dblclick({ delay: 60 });
  await page.evaluate(() => (globalThis.tapsTwice = false));
  await page.waitForTimeout(520);
}

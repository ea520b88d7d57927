import { expect } from "@playwright/test";
import { path, placeAt, walk } from "@ride-tracker/core/testing/plane";

export const button = (phone, name) =>
  phone.page.getByRole("button", { name, exact: true });

/** A fix a second at 18 km/h along a `path` such as "0,0 500,0". */
export function fixesThrough(way, origin?) {
  return walk(path(way), 5).map((spot, second) => ({
    ...placeAt(spot, origin),
    t: second * 1000,
    speedMs: 5,
    altM: 400,
  }));
}

export function fixesStandingAt(fix, seconds) {
  return Array.from({ length: seconds }, (_, second) => ({
    ...fix,
    t: second * 1000,
    speedMs: 0,
  }));
}

/** From Home. */
export async function startRide(phone) {
  await button(phone, "Start").click();
  await expect(button(phone, "Pause")).toBeVisible();
}

export async function stopRide(phone) {
  await button(phone, "Hold to stop").click({ delay: 1300 });
  await expect(button(phone, "Discard ride")).toBeVisible();
}

/** From Recording to the Trips list. */
export async function saveRide(phone, name = "") {
  await stopRide(phone);
  await phone.page.getByRole("textbox", { name: "Ride name" }).fill(name);
  await button(phone, "Save").click();
  await expect(button(phone, "Discard ride")).toBeHidden();
}

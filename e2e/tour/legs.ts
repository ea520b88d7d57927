import { expect } from "@playwright/test";
import { gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { fixesStandingAt } from "../support/recording";
import { chooseFile, RIDER } from "../support/rider";
import { onGrid } from "./seed";

const sheet = (tour) => tour.page.getByRole("dialog");
const named = (tour, name) => tour.page.getByRole("button", { name });

/** Opens a sheet, inspects it and closes it. */
async function peek(tour, name, opener) {
  await opener.click();
  await tour.stop(name, sheet(tour));
  await sheet(tour).getByLabel(tour.t("common.close")).click();
}

export async function signingUp(tour, backend) {
  await tour.stop("welcome", tour.text("signIn.promise"));
  await tour.press("signIn.getStarted");
  await tour.control("textbox", "signIn.email").fill(RIDER);
  await tour.stop("sign-in", tour.text("signIn.hint"));
  const code = await backend.codeAfter(() => tour.press("signIn.sendCode"));
  await tour.stop("code", tour.text("signIn.codeInTerminal"));
  await tour.control("textbox", "signIn.code").fill(code);
  for (const [question, answer] of [
    ["displayName", "Test Rider"],
    ["birthYear", "1990"],
    ["units"],
    ["weightKg", "72,5"],
    ["language"],
  ]) {
    await tour.stop(question, tour.text(`onboarding.questions.${question}`));
    if (question === "language")
      await expect(
        tour.page.getByRole("radio", { checked: true }),
      ).toBeInViewport();
    if (answer) await tour.page.getByRole("textbox").fill(answer);
    await tour.press("common.continue");
  }
  for (const permission of ["location", "background", "bluetooth"]) {
    await tour.stop(permission, tour.text(`onboarding.${permission}.reason`));
    await tour.press("onboarding.notNow");
  }
}

export async function emptyTabs(tour) {
  await tour.stop("home-empty", tour.text("progress.empty"));
  for (const [tab, key] of [
    ["Trips", "trips.empty"],
    ["Routes", "routes.emptyHint"],
    ["Garage", "garage.emptyHint"],
  ]) {
    await tour.openTab(tab);
    await tour.stop(`${tab.toLowerCase()}-empty`, tour.text(key));
  }
}

export async function progress(tour) {
  await tour.stop(
    "home",
    tour.text("garage.reminder.overdue", {
      part: tour.t("garage.kinds.chain"),
    }),
  );
  await tour.press("progress.achievements");
  await tour.stop("achievements", tour.text("progress.badges"));
  await tour.press("common.back");
}

export async function trips(tour) {
  const { page } = tour;
  await tour.openTab("Trips");
  await tour.stop("trips", page.getByTestId("trip-card"));
  for (const filter of ["dates", "bike", "distance"]) {
    const name = tour.t(`trips.filter.${filter}`);
    const chip = page.getByRole("button", { name, exact: true });
    await peek(tour, `filter-${filter}`, chip);
  }
  await tour.press("trips.import");
  await tour.stop("import", tour.text("files.choose"));
  const file = gpxTrack(sensorRide(300), "Lake loop");
  await chooseFile(page, tour.t("files.choose"), "ride.gpx", file);
  await tour.stop("import-review", tour.text("files.rideHint"));
  await tour.press("common.close");

  await named(tour, "Hill loop").click();
  await tour.stop("ride", page.getByTestId("zone-5"));
  await peek(tour, "ride-menu", tour.control("button", "common.more"));
  await tour.press("common.share");
  await tour.stop("share", tour.text("share.posterHint"));
  await tour.text("share.posterHint").click();
  await tour.stop("poster", tour.text("share.editor.endsHidden"));
}

export async function routes(tour) {
  const { page } = tour;
  await tour.openTab("Routes");
  await tour.stop("routes", named(tour, "To the mill"));
  await tour.press("routes.plan");
  await tour.control("radio", "routes.modes.loop").click();
  await page.getByRole("searchbox").fill("Mühlenstraße");
  await tour.stop("search", named(tour, "Mühlenstraße"));
  await named(tour, "Mühlenstraße").first().click();
  await tour.stop("planner", tour.text("routes.traffic.note"));
  await tour.press("routes.planner.save");
  await tour.stop("route-name", sheet(tour));
  await sheet(tour).getByRole("textbox").press("Enter");
  await tour.stop("route", tour.control("button", "routes.navigate"));
  await tour.press("common.back");
}

export async function riding(tour) {
  const { phone, page } = tour;
  const stopButton = tour.control("button", "recording.holdToStop");
  await tour.openTab("Home");
  await tour.press("recording.start");
  await tour.stop(
    "waiting",
    tour.text("recording.warnings.waitingForGps.title"),
  );
  const first = onGrid("0,0 300,0");
  await phone.ride(first);
  await tour.stop("recording", stopButton);
  await tour.press("recording.choices.title");
  await tour.stop("ride-choices", sheet(tour));
  await page.getByRole("radio", { name: "To the mill" }).click();
  await phone.ride(onGrid("305,0 500,0"));
  await tour.stop("navigation", tour.text("guidance.turn.left"));
  const away = onGrid("505,0 505,-120");
  await phone.ride(away);
  await phone.ride(fixesStandingAt(away.at(-1), 10));
  await tour.stop("off-course", tour.text("recording.status.autoPaused"));
  await tour.press("recording.pause");
  await phone.ride(fixesStandingAt(away.at(-1), 330));
  await phone.ride(onGrid("505,-120 505,-400"));
  await tour.stop("riding-while-paused", tour.text("recording.waiting.resume"));
  await tour.press("recording.minimize");
  await tour.stop("live-pill", tour.text("recording.openRide"));
  await tour.press("progress.achievements");
  await tour.stop("live-pill-pushed", tour.text("progress.badges"));

  await page.reload();
  await tour.stop("recovery", tour.text("recording.recovery.headline"));
  await tour.press("recording.resume");
  await phone.ride(onGrid("505,-400 505,-500"));
  await phone.advanceClock(120_000);
  await phone.ride(onGrid("505,-3500 505,-3600"));
  await stopButton.click({ delay: 1300 });
  await peek(tour, "ending", tour.control("button", "recording.ending.choose"));
  await tour.stop("finish", tour.text("recording.finish.headline"));
  await tour.press("recording.finish.discard");
  await tour.stop("confirm", page.getByRole("alertdialog"));
  await tour.press("common.cancel");
  await phone.setOffline(true);
  await tour.press("common.save");
  await tour.stop("pending", page.getByTestId("sync-pill"));
  await phone.setOffline(false);
}

export async function garage(tour) {
  const bike = named(tour, `Road bike ${tour.t("garage.totalDistance")}`);
  await tour.openTab("Garage");
  await tour.stop("garage", bike);
  await tour.press("garage.addBike");
  await tour.press("common.save");
  await tour.stop("bike-form", tour.text("validation.required"));
  await tour.press("common.close");
  await bike.click();
  await tour.stop("bike", tour.text("garage.components"));
  await named(tour, new RegExp(`^${tour.t("garage.kinds.chain")}`)).click();
  await tour.stop("component", sheet(tour));
  await peek(tour, "service", tour.text("garage.work.service.action"));
  await tour.press("garage.addComponent");
  await tour.stop("component-form", tour.text("garage.alreadyRiddenHint"));
  await tour.press("common.close");
  await tour.press("common.back");
  await tour.text("sensors.summary").click();
  await tour.stop("sensors", tour.text("sensors.wheelSize"));
  await peek(tour, "wheel", tour.text("sensors.wheelSize"));
  await tour.press("common.back");
}

export async function profile(tour) {
  await tour.openTab("Profile");
  await tour.stop("profile", tour.text("profile.aboutYou"));
  await tour.text("profile.labels.maxHrOverride").click();
  await tour.stop("setting", tour.text("profile.hints.maxHrOverride"));
  await tour.press("common.back");
  await tour.control("switch", "account.publicProfile").click();
  await sheet(tour).getByRole("textbox").fill("test-rider");
  await tour.stop("handle", sheet(tour));
  await tour.press("common.save");
  await tour.text("account.copyLink").waitFor();
  await tour.text("account.publicHint").waitFor();
  await tour.press("account.delete");
  await tour.stop("delete-account", tour.text("account.deleteHint"));
}

export async function publicPages(tour) {
  await tour.phone.open("/u/test-rider");
  await tour.stop("public-profile", tour.text("viewer.rides"));
  await named(tour, "Hill loop").click();
  await tour.stop("public-ride", tour.text("viewer.privacyNote"));
  await tour.phone.open("/u/nobody");
  await tour.stop("public-missing", tour.text("viewer.missing"));
}

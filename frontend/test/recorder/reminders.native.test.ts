import { ridden } from "@ride-tracker/core/testing/recording";
import { recorder as texts } from "../../src/i18n/texts/en.json";
import { shownNotifications } from "../support/phone";
import {
  launch,
  launchHeadless,
  launchSignedIn,
  savedRides,
  settle,
  useNewPhone,
} from "./harness";

useNewPhone();

const { ridingWhilePaused, standstill, unsaved } = texts.reminders;
const points = ridden([
  [60, 24],
  [120, 0],
  [600, 24],
  [1200, 0],
]);

async function riding(seconds) {
  const app = await launchSignedIn();
  await app.controls.start();
  await app.rideAlong(points.slice(0, seconds + 1));
  return app;
}

test("riding off without Resume vibrates and notifies a phone with no UI, and the rider loses nothing", async () => {
  await (await riding(60)).controls.pause();
  const pocketed = launchHeadless();
  await pocketed.rideAlong(points.slice(61, 211));
  await settle();
  expect(pocketed.vibrate).toHaveBeenCalledTimes(1);
  expect(shownNotifications()).toEqual([ridingWhilePaused.title]);

  await launchHeadless().rideAlong(points.slice(211, 781));
  const app = await launch();
  const [{ from, distanceM }] = app.shown().ride.waiting;
  expect(distanceM).toBe(4000);
  await app.controls.addWaiting(from);
  expect(shownNotifications()).toEqual([]);
  await app.controls.save({ name: "Ride" });
  expect(await savedRides(app)).toMatchObject([{ distanceM: 4400 }]);
});

test("on screen it only vibrates, as the offer is in view", async () => {
  const app = await riding(60);
  await app.controls.pause();
  await app.rideAlong(points.slice(61, 211));
  await settle();
  expect(app.vibrate).toHaveBeenCalledTimes(1);
  expect(shownNotifications()).toEqual([]);
  expect(app.shown().ride.waiting).toMatchObject([{ resumes: true }]);
});

test("a long standstill notifies once, also across launches", async () => {
  await (await riding(780)).moveTo("background");
  const first = launchHeadless();
  await first.rideAlong(points.slice(781, 1700));
  await settle();
  expect(shownNotifications()).toEqual([standstill.title]);
  const second = launchHeadless();
  await second.rideAlong(points.slice(1700));
  expect(second.vibrate).not.toHaveBeenCalled();
});

describe("after Stop", () => {
  test("a ride that is left unsaved notifies once, though the app is gone", async () => {
    await (await riding(60)).controls.stop();
    expect(shownNotifications()).toEqual([]);
    launchHeadless();
    await settle(600_000);
    expect(shownNotifications()).toEqual([unsaved.title]);
    await (await launch()).controls.save({ name: "Ride" });
    await settle(600_000);
    expect(shownNotifications()).toEqual([]);
  });

  test.each(["save", "discard", "resume"])(
    "%s calls that off",
    async (command) => {
      const app = await riding(60);
      await app.controls.stop();
      await app.controls[command]({ name: "Ride" });
      await settle(600_000);
      expect(shownNotifications()).toEqual([]);
    },
  );
});

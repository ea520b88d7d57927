/**
 * Runs in the page before the app. The browser's own position override stamps
 * fixes with the real time, so this stands in for it and moves `Date` along
 * with the fixes. Timers keep their real pace.
 */
export function installFakeGps() {
  const RealDate = Date;
  const now = () => RealDate.now() + (globalThis.clockOffset ?? 0);
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, values, subclass) =>
      Reflect.construct(RealDate, values.length ? values : [now()], subclass),
    get: (_, member) => (member === "now" ? now : RealDate[member]),
  });

  const watchers = new Map();
  let nextWatchId = 1;
  let coords;
  Object.assign(navigator.geolocation, {
    watchPosition(listener) {
      watchers.set(nextWatchId, listener);
      return nextWatchId++;
    },
    clearWatch: (id) => void watchers.delete(id),
    getCurrentPosition: (found, failed) =>
      coords ? found({ coords, timestamp: now() }) : failed?.({ code: 2 }),
  });

  globalThis.fakeGps = {
    isWatched: () => watchers.size > 0,
    async feed(points) {
      const shift = now() + 1000 - points[0].t;
      for (const { t, lat, lon, altM, speedMs, accuracyM = 5 } of points) {
        globalThis.clockOffset = t + shift - RealDate.now();
        coords = {
          latitude: lat,
          longitude: lon,
          accuracy: accuracyM,
          altitude: altM ?? null,
          altitudeAccuracy: altM == null ? null : 5,
          speed: speedMs ?? null,
          heading: null,
        };
        for (const listener of watchers.values())
          listener({ coords, timestamp: t + shift });
        await new Promise((resolve) => setTimeout(resolve));
      }
      return globalThis.clockOffset;
    },
  };
}

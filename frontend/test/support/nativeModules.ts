// Import it first: libraries look for their native modules as they load.

const made = (make) =>
  new Proxy({}, { get: (held, name) => (held[name] ??= make()) });

/** Native modules by name. Each method is a mock that resolves with nothing until a test says otherwise. */
export const native = made(() => made(() => jest.fn(async () => undefined)));

const STOOD_IN = /Notification|Location|Picker|Sharing|PushToken|Badge/;
const core = require("expo-modules-core");
for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const original = core[lookUp];
  core[lookUp] = (name) =>
    STOOD_IN.test(name) ? native[name] : original(name);
}

import { readFileSync, writeFileSync } from "node:fs";
import {
  factoryReset,
  phone,
  phoneFile,
  phoneFiles,
  relaunch,
} from "./support/phone";
import { testSession } from "./support/sessions";

const mockTransport = jest.fn();
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => mockTransport,
}));

const BIKE = { name: "Tourer", type: "city", startKm: 0, archived: false };
const PING = { method: "GET", path: "/bikes" };

const reply = (status, json = {}) => ({
  status,
  body: new TextEncoder().encode(JSON.stringify(json)),
});
const refusal = reply(401, { error: { code: "expired", message: "No." } });
const storeFile = ({ user }) => phoneFile(`account-${user.id}.0.db`);

function launch() {
  relaunch();
  return require("../src/account");
}

async function signInWithBike(app, session) {
  await app.signIn(session);
  const account = await app.currentAccount();
  const id = account.store.environment.newId();
  await account.store.write((writer) => writer.create("bike", id, BIKE));
  return account;
}

async function bikeCount(app) {
  return (await (await app.currentAccount()).store.list("bike")).length;
}

function editStore(session, statements) {
  const connection = new phone.Sqlite(storeFile(session));
  connection.exec(statements);
  connection.close();
}

let app, first, second;
beforeEach(() => {
  factoryReset();
  mockTransport.mockReset().mockResolvedValue(reply(200));
  app = launch();
  first = testSession("first");
  second = testSession("second");
});

describe("sessions", () => {
  test("a stored session opens with no network and a locked keychain", async () => {
    await signInWithBike(app, first);
    app = launch();
    phone.keychainLocked = true;
    expect(await bikeCount(app)).toBe(1);
    const account = await app.currentAccount();
    await expect(account.api.send(PING)).rejects.toMatchObject({
      kind: "outage",
    });
    expect(await app.currentAccount()).toBe(account);
    expect(mockTransport).not.toHaveBeenCalled();
  });

  test("tokens stay readable while the screen is locked", async () => {
    await app.signIn(first);
    expect([...phone.secrets.values()][0].options).toEqual({
      keychainAccessible:
        require("expo-secure-store").AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test("tokens left by an earlier install sign nobody in", async () => {
    await app.signIn(first);
    const leftOver = new Map(phone.secrets);
    factoryReset();
    phone.secrets = leftOver;
    expect(await launch().currentAccount()).toBeNull();
  });

  test("data without tokens asks for a sign-in and keeps the data", async () => {
    const { api } = await signInWithBike(app, first);
    phone.secrets.clear();
    await expect(api.send(PING)).rejects.toMatchObject({ kind: "signedOut" });
    expect(app.sessionState()).toMatchObject({ account: null, expired: true });
    await app.signIn(first);
    expect(await bikeCount(app)).toBe(1);
  });

  test("the next rider gets neither the last one's data nor their client's calls", async () => {
    const { api } = await signInWithBike(app, first);
    await app.signOut();
    expect(phone.secrets.size).toBe(0);
    expect(mockTransport.mock.lastCall[0]).toMatchObject({
      path: "/auth/sign-out",
      body: JSON.stringify({ refreshToken: first.refreshToken }),
    });
    await app.signIn(second);
    expect(await bikeCount(app)).toBe(0);
    mockTransport.mockClear();
    await expect(api.send(PING)).rejects.toMatchObject({ kind: "signedOut" });
    expect(mockTransport).not.toHaveBeenCalled();
  });

  test.each([
    ["refusal", refusal],
    ["renewal", reply(200, { accessToken: "late", refreshToken: "late" })],
  ])(
    "a late %s of an old session leaves the new one alone",
    async (_, late) => {
      const { api } = await signInWithBike(app, first);
      mockTransport
        .mockResolvedValueOnce(refusal)
        .mockImplementationOnce(async () => {
          await app.signOut();
          await app.signIn({ ...first, accessToken: "new" });
          return late;
        });
      await api.send(PING).catch(() => undefined);
      await (await app.currentAccount()).api.send(PING);
      expect(mockTransport.mock.lastCall[0].headers.authorization).toBe(
        "Bearer new",
      );
    },
  );

  test("listeners hear of each change of account", async () => {
    const heard = [];
    app.onAccountChange((account) => heard.push(account?.user.email));
    await app.signIn(first);
    await app.signOut();
    await app.signIn(second);
    expect(heard).toEqual([first.user.email, undefined, second.user.email]);
  });

  test("a ride's store stays reachable after its session expires", async () => {
    const { api, store } = await signInWithBike(app, first);
    await app.holdForRecording(first.user.id);
    mockTransport.mockResolvedValue(refusal);
    await expect(api.send(PING)).rejects.toMatchObject({ kind: "signedOut" });
    expect((await app.recordingAccount()).store).toBe(store);

    app = launch();
    expect(await app.currentAccount()).toBeNull();
    const held = await app.recordingAccount();
    expect(await held.store.list("bike")).toHaveLength(1);
    await app.releaseRecording();
    expect(await app.recordingAccount()).toBeNull();
  });

  test("wiping removes that account and no other", async () => {
    await signInWithBike(app, second);
    await app.signOut();
    await signInWithBike(app, first);
    await app.holdForRecording(first.user.id);
    await app.wipeAccount(first.user.id);
    expect(await app.currentAccount()).toBeNull();
    expect(await app.recordingAccount()).toBeNull();
    expect(phone.secrets.size).toBe(0);
    expect(phoneFiles()).toEqual([
      `account-${second.user.id}.0.db`,
      `account-${second.user.id}.spare.db`,
      "device.0.db",
    ]);
  });

  test("earlier accounts are those with the same email", async () => {
    await signInWithBike(app, first);
    await app.signIn(second);
    const returning = testSession("first");
    await app.signIn(returning);
    const earlier = await app.earlierAccounts(returning.user);
    expect(earlier.map(({ user }) => user.id)).toEqual([first.user.id]);
    expect(await earlier[0].store.list("bike")).toHaveLength(1);
  });
});

describe("a store that will not open", () => {
  test("is repaired from its spare, and goes with its account whatever state it is in", async () => {
    await signInWithBike(app, first);
    app = launch();
    writeFileSync(storeFile(first), "junk".repeat(2000));
    expect(await bikeCount(app)).toBe(1);
    const { store } = await app.currentAccount();
    expect(await store.setting("repairReport")).toMatchObject({
      mayLackUnsent: false,
    });
    await app.signOut();

    app = launch();
    writeFileSync(storeFile(first), "junk".repeat(2000));
    await app.wipeAccount(first.user.id);
    expect(phoneFiles()).toEqual(["device.0.db"]);
  });

  test("is left untouched by a migration that throws, and a fixed update opens it whole", async () => {
    await signInWithBike(app, first);
    app = launch();
    const before = readFileSync(storeFile(first));
    const { MIGRATIONS } = require("@ride-tracker/core/store");
    MIGRATIONS.push(
      "DELETE FROM records",
      "INSERT INTO settings VALUES ('key', NULL, NULL)",
    );
    await expect(app.currentAccount()).rejects.toThrow(/constraint/);
    expect(app.sessionState().fault).toBe("migrationFailed");
    expect(readFileSync(storeFile(first)).equals(before)).toBe(true);
    expect(await bikeCount(launch())).toBe(1);
  });

  test.each([
    ["database is locked", "unavailable"],
    ["disk I/O error", "unavailable"],
    ["java.lang.NullPointerException", "unavailable"],
    ["database or disk is full", "diskFull"],
  ])("is tried again after '%s'", async (message, fault) => {
    await signInWithBike(app, first);
    app = launch();
    phone.beforeSql = (file) => {
      if (file.startsWith("account")) throw new Error(message);
    };
    await expect(app.currentAccount()).rejects.toThrow(message);
    expect(app.sessionState()).toEqual({ status: "fault", fault });
    phone.beforeSql = null;
    expect(await bikeCount(app)).toBe(1);
    expect(phoneFiles()).toHaveLength(3);
  });

  test("is left alone if a newer app wrote it", async () => {
    await signInWithBike(app, first);
    app = launch();
    editStore(first, "PRAGMA user_version = 999");
    await expect(app.currentAccount()).rejects.toThrow();
    expect(app.sessionState().fault).toBe("newerApp");
    expect(phoneFiles()).toHaveLength(3);
  });

  test("a device database whose first page is lost costs nothing", async () => {
    await signInWithBike(app, first);
    app = launch();
    const file = phoneFile("device.0.db");
    writeFileSync(file, readFileSync(file).fill(0, 0, 4096));
    expect(await bikeCount(app)).toBe(1);
    expect(phoneFiles()).not.toContain("device.0.db");
  });

  test("a corrupt device database costs a sign-in and no data", async () => {
    await signInWithBike(app, first);
    app = launch();
    writeFileSync(phoneFile("device.0.db"), "junk".repeat(2000));
    expect(await app.currentAccount()).toBeNull();
    await app.signIn(first);
    expect(await bikeCount(launch())).toBe(1);
  });
});

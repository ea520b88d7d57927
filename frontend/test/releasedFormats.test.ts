import { factoryReset, phone, phoneFile, phoneFiles } from "./support/phone";

const ID = "6f1c0a52-9d0e-4c3b-8a47-2b5e7d9c1f30";

// The phone's list of accounts as each release wrote it. Never rewrite one: add a migration.
const DEVICE_DATABASES = {
  "0.1.0": `
    CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
    INSERT INTO settings VALUES ('state', '{
      "accounts": { "${ID}": {
        "user": { "id": "${ID}", "email": "rider@example.org", "createdAt": "2027-01-06T07:00:00.000Z", "hasProfile": true },
        "generation": 1, "setAsideUntold": false } },
      "signedInId": "${ID}", "expired": false, "recordingId": "${ID}" }');
    PRAGMA user_version = 1;`,
  "0.2.0": `
    CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL, checksum INTEGER) WITHOUT ROWID;
    INSERT INTO settings VALUES ('state',
      '{"accounts":{"${ID}":{"user":{"id":"${ID}","email":"rider@example.org","createdAt":"2027-01-06T07:00:00.000Z","hasProfile":true}}},"signedInId":"${ID}","expired":false,"recordingId":"${ID}"}',
      -113471342);
    PRAGMA user_version = 2;`,
};

test.each(Object.entries(DEVICE_DATABASES))(
  "a phone last used with %s finds its rider, store and recording",
  async (_version, statements) => {
    factoryReset();
    new phone.Sqlite(phoneFile("device.0.db")).exec(statements).close();
    new phone.Sqlite(phoneFile(`account-${ID}.1.db`)).close();
    const { currentAccount, recordingAccount } = require("../src/account");
    expect((await currentAccount()).user.email).toBe("rider@example.org");
    expect((await recordingAccount()).user.id).toBe(ID);
    expect(phoneFiles()).toEqual([
      `account-${ID}.1.db`,
      `account-${ID}.spare.db`,
      "device.0.db",
    ]);
  },
);

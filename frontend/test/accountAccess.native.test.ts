import { openAuthSessionAsync } from "expo-web-browser";
import { createHash } from "node:crypto";
import { currentAccount } from "../src/account";
import { sessionFromProvider } from "../src/account/browserSignIn";
import { deleteAccountEverywhere } from "../src/account/deletion";
import { signInForTest, testSession } from "./support/accounts";
import { phoneFiles } from "./support/phone";

const mockTransport = jest.fn();
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => (request) => mockTransport(request),
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    randomUUID: crypto.randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const reply = (status, json) => ({
  status,
  body: new TextEncoder().encode(JSON.stringify(json)),
});
const refusal = reply(401, { error: { code: "unauthorized", message: "No." } });

beforeEach(() => {
  mockTransport.mockReset();
  openAuthSessionAsync.mockReset();
});

describe("signing in at a provider", () => {
  const returnsWith = (query) =>
    openAuthSessionAsync.mockResolvedValue({
      type: "success",
      url: `bikeridetracker://signed-in?${query}`,
    });

  test("the browser sees the challenge, and only the API the verifier", async () => {
    const session = testSession();
    returnsWith("token=a.b.c");
    mockTransport.mockResolvedValue(reply(200, session));
    expect(await sessionFromProvider("club")).toEqual(session);

    const { token, verifier } = JSON.parse(mockTransport.mock.calls[0][0].body);
    const challenge = createHash("sha256").update(verifier).digest("hex");
    expect(token).toBe("a.b.c");
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      expect.stringContaining(
        `/auth/social/club?challenge=${challenge}&returnTo=app`,
      ),
      "bikeridetracker://signed-in",
    );
  });

  test("giving up is no error, and a failure is one", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "dismiss" });
    expect(await sessionFromProvider("club")).toBeNull();
    returnsWith("error=cancelled");
    expect(await sessionFromProvider("club")).toBeNull();
    returnsWith("error=social_failed");
    await expect(sessionFromProvider("club")).rejects.toMatchObject({
      code: "social_failed",
    });
  });
});

describe("deleting the account", () => {
  const isOnPhone = ({ user }) =>
    phoneFiles().some((name) => name.includes(user.id));
  const deletion = async (...replies) => {
    const account = await signInForTest();
    mockTransport.mockImplementation(async () => {
      const next = replies.length > 1 ? replies.shift() : replies[0];
      if (next instanceof Error) throw next;
      return next;
    });
    const failure = await deleteAccountEverywhere(account).catch(
      (error) => error.kind,
    );
    return {
      failure,
      onPhone: isOnPhone(account),
      signedIn: (await currentAccount()) !== null,
    };
  };
  const cleared = { failure: undefined, onPhone: false, signedIn: false };

  test("clears the phone, also when the server's reply was lost", async () => {
    expect(await deletion(reply(200, { deleted: true }))).toEqual(cleared);
    expect(
      await deletion(new Error("Timed out"), reply(200, { deleted: true })),
    ).toEqual(cleared);
  });

  test("keeps the rides if the server was not reached, or the session had ended before", async () => {
    expect(await deletion(reply(200, "Wi-Fi login"))).toEqual({
      failure: "outage",
      onPhone: true,
      signedIn: true,
    });
    expect(await deletion(new Error("Timed out"), refusal)).toMatchObject({
      onPhone: true,
    });
    expect(await deletion(refusal)).toEqual({
      failure: "signedOut",
      onPhone: true,
      signedIn: false,
    });
  });
});

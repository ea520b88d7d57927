import { expect, test } from "vitest";
import { ApiClient } from "../../src/api";
import { errorResponse, jsonResponse } from "../../src/in-memory-api";

const CALL = { method: "GET", path: "/sync" };

function expiredClient(answerRefresh) {
  const session = {
    tokens: { accessToken: "old", refreshToken: "refresh" },
    refreshes: 0,
  };
  const api = new ApiClient(
    async ({ path, headers }) => {
      if (path !== "/auth/refresh") {
        return headers.authorization === "Bearer new"
          ? jsonResponse(200, {})
          : errorResponse(401, "unauthorized");
      }
      session.refreshes++;
      return answerRefresh();
    },
    {
      read: async () => session.tokens,
      write: async (tokens) => void (session.tokens = tokens),
      expire: async () => void (session.tokens = null),
    },
  );
  return { api, session };
}

test("calls in flight share one refresh", async () => {
  const { api, session } = expiredClient(() =>
    jsonResponse(200, { accessToken: "new", refreshToken: "next" }),
  );
  const replies = await Promise.all([
    api.send(CALL),
    api.send(CALL),
    api.send(CALL),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(session).toEqual({
    refreshes: 1,
    tokens: { accessToken: "new", refreshToken: "next" },
  });
});

test("the API's refusal of the refresh token ends the session", async () => {
  const { api, session } = expiredClient(() =>
    errorResponse(401, "session_ended"),
  );
  await expect(api.send(CALL)).rejects.toMatchObject({ kind: "signedOut" });
  expect(session.tokens).toBeNull();
});

test.each([
  ["no connection", () => Promise.reject(new Error("reset"))],
  ["a server error", () => errorResponse(500, "server_error")],
  ["a proxy's 401", () => ({ status: 401, body: Buffer.from("<html>") })],
  ["a proxy's 403", () => ({ status: 403, body: Buffer.from("<html>") })],
  ["a login page", () => ({ status: 200, body: Buffer.from("<html>") })],
])(
  "a refresh that meets %s is an outage and signs nobody out",
  async (_name, answer) => {
    const { api, session } = expiredClient(answer);
    await expect(api.send(CALL)).rejects.toMatchObject({ kind: "outage" });
    expect(session.tokens.refreshToken).toBe("refresh");
  },
);

import { ApiClient, fixedToken, httpTransport } from "@ride-tracker/core/api";

/** Calls the backend as that account. */
export async function apiOf(backend, email) {
  const { accessToken } = await backend.sessionOf(email);
  return new ApiClient(httpTransport(backend.url), fixedToken(accessToken));
}

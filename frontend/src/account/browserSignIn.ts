import { ApiFailure } from "@ride-tracker/core/api";
import {
  APP_RETURN_URL,
  WEB_RETURN_PATH,
  type Session,
} from "@ride-tracker/core/contract";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import {
  maybeCompleteAuthSession,
  openAuthSessionAsync,
} from "expo-web-browser";
import { Platform } from "react-native";
import { providerPageUrl, redeemHandOff } from "../api/socialSignIn";
import { API_URL } from "../constants/config";

const isWeb = Platform.OS === "web";

/** Sends the rider to a provider's pages and back. `null` if they gave up on the way. */
export async function sessionFromProvider(
  providerId: string,
): Promise<Session | null> {
  // Another app may catch the deep link, but it cannot know this.
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    verifier,
  );
  const result = await openAuthSessionAsync(
    providerPageUrl(providerId, { challenge, returnTo: isWeb ? "web" : "app" }),
    isWeb ? API_URL + WEB_RETURN_PATH : APP_RETURN_URL,
  );
  if (result.type !== "success") return null;
  const answer = new URL(result.url).searchParams;
  const token = answer.get("token");
  if (answer.get("error") === "cancelled") return null;
  if (!token)
    throw new ApiFailure(
      "refused",
      "social_failed",
      "The provider gave no answer.",
    );
  return redeemHandOff({ token, verifier });
}

/** On the web, true in the sign-in window: it has passed its address to the app, which now closes it. */
export function handOffToOpener(): boolean {
  if (!isWeb || window.location.pathname !== WEB_RETURN_PATH) return false;
  return maybeCompleteAuthSession().type === "success";
}

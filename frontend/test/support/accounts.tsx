import { PROFILE_ID } from "@ride-tracker/core/contract";
import { writeSetting } from "@ride-tracker/core/store";
import { render } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { currentAccount, signIn } from "../../src/account";
import { FaultPage } from "../../src/components/FaultPage";
import { AccountProvider } from "../../src/context/AccountContext";
import { reduxStore } from "../../src/state/store";
import { testSession } from "./sessions";

export { testSession };

export async function signInForTest(session = testSession()) {
  await signIn(session);
  return currentAccount();
}

const PROFILE = {
  displayName: "Rider",
  birthYear: new Date().getFullYear() - 40,
  weightKg: 70,
  maxHrOverride: null,
  goalOverrideKm: null,
  units: "metric",
  language: "en",
  isPublic: false,
};

/** A 40-year-old rider who is past onboarding, so the app opens on Home. */
export async function signInOnboarded() {
  const account = await signInForTest();
  await account.store.write(async (writer) => {
    await writer.create("profile", PROFILE_ID, PROFILE);
    await writeSetting(writer.sql, "onboarded", true);
  });
  return account;
}

export function Providers({ children }) {
  return (
    <Provider store={reduxStore}>
      <AccountProvider FaultPage={FaultPage}>{children}</AccountProvider>
    </Provider>
  );
}

/** Renders for the signed-in account, or for a new one if there is none. */
export async function renderSignedIn(element) {
  const account = (await currentAccount()) ?? (await signInForTest());
  return { account, ...render(element, { wrapper: Providers }) };
}

import { render } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { currentAccount, signIn } from "../../src/account";
import { AccountProvider } from "../../src/context/AccountContext";
import { reduxStore } from "../../src/state/store";
import { testSession } from "./sessions";

export { testSession };

export async function signInForTest(session = testSession()) {
  await signIn(session);
  return currentAccount();
}

export function Providers({ children }) {
  return (
    <Provider store={reduxStore}>
      <AccountProvider>{children}</AccountProvider>
    </Provider>
  );
}

/** Renders for the signed-in account, or for a new one if there is none. */
export async function renderSignedIn(element) {
  const account = (await currentAccount()) ?? (await signInForTest());
  return { account, ...render(element, { wrapper: Providers }) };
}

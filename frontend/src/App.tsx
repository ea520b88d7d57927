import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as ReduxProvider } from "react-redux";
import { AccountProvider } from "./context/AccountContext";
import { reduxStore } from "./state/store";

function RiderApp(): ReactElement {
  return (
    <ReduxProvider store={reduxStore}>
      <AccountProvider>{null /* the navigator */}</AccountProvider>
    </ReduxProvider>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {/* The theme provider wraps this. */}
        <RiderApp />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SERIF_FONT, useTheme } from "../constants/theme";
import "../i18n";

/** What every shared component needs above it. */
export function LookProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, paper } = useTheme();
  const [fontLoaded, fontError] = useFonts({
    [SERIF_FONT]: LibreCaslonText_400Regular,
  });
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.page }]}
    >
      <SafeAreaProvider>
        <PaperProvider theme={paper}>
          <StatusBar style="auto" />
          {fontLoaded || fontError ? children : null}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SERIF_FONT, useTheme } from "../constants/theme";
import { useSystemReducesMotion } from "../hooks/useMotion";
import { useFormat } from "../i18n";

/** What every shared component needs above it. */
export function LookProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, paper } = useTheme();
  const [fontLoaded, fontError] = useFonts({
    [SERIF_FONT]: LibreCaslonText_400Regular,
  });
  const scale = useSystemReducesMotion() ? 0 : 1;
  const paperTheme = useMemo(
    () => ({ ...paper, animation: { scale } }),
    [paper, scale],
  );
  const { locale } = useFormat();
  useEffect(() => {
    // Screen readers choose their voice by it.
    if (Platform.OS === "web") document.documentElement.lang = locale;
  }, [locale]);
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.page }]}
    >
      <SafeAreaProvider>
        <PaperProvider theme={paper}>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="auto" />
            {fontLoaded || fontError ? children : null}
          </ThemeProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

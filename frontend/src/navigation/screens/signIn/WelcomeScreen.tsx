import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Mark, Notice, Screen, Text } from "../../../components";
import { DeletedAccountNotice } from "../../../components/DeletedAccountNotice";
import { useSession } from "../../../context/AccountContext";
import { useAwaitedCode } from "../../../hooks/useAwaitedCode";
import { useAppSelector } from "../../../state/store";
import type { RouteProps } from "../../routes";

export function WelcomeScreen({
  navigation,
}: RouteProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const { expired } = useSession();
  const ride = useAppSelector((state) => state.recording.signedOutRide);
  const [awaited] = useAwaitedCode();
  useEffect(() => {
    if (awaited) navigation.navigate("SignIn");
  }, [awaited, navigation]);
  return (
    <Screen
      back={false}
      footer={
        <Button
          label={t("signIn.getStarted")}
          onPress={() => navigation.navigate("SignIn")}
        />
      }
    >
      <View style={styles.mark}>
        <Mark size={220} />
      </View>
      <View style={styles.words}>
        <Text variant="overline" center>
          {t("common.appName")}
        </Text>
        <Text variant="title" center style={styles.headline}>
          {t("signIn.headline")}
        </Text>
        <Text color="secondary" center>
          {t("signIn.promise")}
        </Text>
      </View>
      <DeletedAccountNotice />
      {expired && <Notice message={t("signIn.expired")} />}
      {ride && (
        <Notice
          icon="bike"
          message={t(
            ride === "recording" ? "signIn.stillRecording" : "signIn.rideKept",
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  words: { gap: 10, paddingBottom: 16 },
  headline: { fontSize: 36, lineHeight: 41, letterSpacing: -1.2 },
});

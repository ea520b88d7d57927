import type { RideWarning } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button, Icon, Text } from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import { reportFailure } from "./reportFailure";

const IN_BROWSER = Platform.OS === "web";
/** These leave what has been ridden safe, and may pass by themselves. */
const MILD: RideWarning[] = ["waitingForGps", "signalLost", "backgroundDenied"];

/** Lower than a notice, with its action at the side, so that the figures stay in view. */
function WarningRow({ warning }: { warning: RideWarning }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (IN_BROWSER && warning === "backgroundDenied")
    return (
      <Text variant="caption" center>
        {t("recording.inBrowser.keepOpen")}
      </Text>
    );
  const texts = `recording.warnings.${warning}` as const;
  const browserRefuses = IN_BROWSER && warning === "permissionRevoked";
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.row, { backgroundColor: colors.field }]}
    >
      <Icon
        name="alert"
        size={20}
        color={MILD.includes(warning) ? "gold" : "danger"}
      />
      <View style={styles.text}>
        <Text variant="rowTitle">{t(`${texts}.title`)}</Text>
        <Text variant="caption">
          {t(
            browserRefuses
              ? "recording.inBrowser.allowLocation"
              : `${texts}.message`,
          )}
        </Text>
      </View>
      <Button
        size="small"
        variant="outline"
        label={t(browserRefuses ? "common.retry" : `${texts}.action`)}
        onPress={() => reportFailure(rideControls.resolveWarning(warning))}
        style={styles.action}
      />
    </View>
  );
}

export function RideWarnings(): ReactNode {
  const warnings = useAppSelector((state) => state.recording.warnings);
  return warnings.map((warning) => (
    <WarningRow key={warning} warning={warning} />
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: radius.row,
  },
  text: { flex: 1 },
  action: { alignSelf: "center", maxWidth: "45%" },
});

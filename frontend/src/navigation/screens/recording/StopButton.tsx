import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, Pressable, StyleSheet } from "react-native";
import { Icon, Text, useConfirm } from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { haptics } from "../../../device/haptics";
import { NATIVE_DRIVER } from "../../../hooks/useMotion";

const HOLD_MS = 900;
const RELEASE_MS = 180;

/** Fills while held. A single press, as from a screen reader or keyboard, asks instead. */
export function StopButton({ onStop }: { onStop: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirm = useConfirm();
  const [filled] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number): void =>
    Animated.timing(filled, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  const stop = (): void => {
    haptics.impact();
    onStop();
  };
  const ask = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t("recording.stopTitle"),
      message: t("recording.stopMessage"),
      confirmLabel: t("recording.stop"),
      cancelLabel: t("recording.keepRiding"),
    });
    if (confirmed) stop();
  };
  return (
    <Pressable
      role="button"
      aria-label={t("recording.holdToStop")}
      accessibilityHint={t("recording.stopHint")}
      delayLongPress={HOLD_MS}
      onPressIn={() => fillTo(1, HOLD_MS)}
      onPressOut={() => fillTo(0, RELEASE_MS)}
      onLongPress={stop}
      onPress={() => void ask()}
      style={[styles.button, { backgroundColor: colors.dangerFill }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: colors.backdrop, transform: [{ scaleX: filled }] },
        ]}
      />
      <Icon name="stop" size={20} color="onDanger" />
      <Text
        variant="rowTitle"
        color="onDanger"
        center
        selectable={false}
        style={styles.label}
      >
        {t("recording.holdToStop")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: radius.row,
    overflow: "hidden",
    userSelect: "none",
  },
  fill: { position: "absolute", inset: 0, transformOrigin: "left" },
  label: { flexShrink: 1 },
});

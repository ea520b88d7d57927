import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "../constants/theme";
import { errorText } from "../i18n/errorText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  info: { icon: "information-outline", color: "text" },
  warning: { icon: "alert", color: "gold" },
  error: { icon: "alert-circle", color: "danger" },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: readonly ButtonProps[];
}

/** A message in the flow of the page. */
export function Notice({
  tone = "info",
  icon,
  title,
  message,
  actions = [],
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === "info" ? "status" : "alert"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.field }]}
    >
      <View style={styles.message}>
        <Icon
          name={icon ?? TONES[tone].icon}
          size={20}
          color={TONES[tone].color}
        />
        <View style={styles.words}>
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              size="small"
              variant="outline"
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Says what went wrong in the rider's words. Draws nothing without an error. */
export function ErrorNotice({
  error,
  title,
  onRetry,
}: {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const actions = onRetry && [
    { label: t("common.retry"), onPress: () => void onRetry() },
  ];
  return (
    <Notice
      tone="error"
      title={title}
      message={errorText(error)}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  // Actions sit beside a short message and wrap under a long one.
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: 10,
    padding: space.row,
    borderRadius: radius.row,
  },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: 10 },
  words: { flexShrink: 1, gap: 2 },
  actions: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    marginLeft: 30,
  },
});

import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

/** Says why a permission is needed, in the middle of the page. */
export function PermissionPrompt({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
}>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.prompt}>
      <View style={[styles.tile, { backgroundColor: colors.accent }]}>
        <Icon name={icon} size={48} color="onAccent" />
      </View>
      <Text variant="cardTitle" role="heading" center>
        {title}
      </Text>
      <Text color="secondary" center style={styles.reason}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
  },
  tile: {
    width: 96,
    height: 96,
    borderRadius: 30,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 16,
  },
  reason: { maxWidth: 320 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "../constants/theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

function Action(props: ButtonProps): ReactNode {
  return (
    <Button size="small" variant="outline" {...props} style={styles.action} />
  );
}

interface PageNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills a page that has nothing else to show. */
export function PageNotice({
  icon,
  title,
  message,
  action,
}: PageNoticeProps): ReactNode {
  return (
    <View style={styles.page}>
      <Icon name={icon} size={72} color="outline" />
      <Text variant="heading" role="heading" center>
        {title}
      </Text>
      {message ? (
        <Text
          variant="small"
          color="secondary"
          center
          style={styles.pageMessage}
        >
          {message}
        </Text>
      ) : null}
      {action && <Action {...action} />}
    </View>
  );
}

/** Only for places where nothing can work without a connection. */
export function NeedsConnection({
  onRetry,
  ...texts
}: {
  title: string;
  message?: string;
  onRetry?: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageNotice
      icon="wifi-off"
      {...texts}
      action={
        onRetry && { label: t("common.retry"), onPress: () => void onRetry() }
      }
    />
  );
}

export function EmptyBox({
  message,
  action,
}: {
  message: string;
  action?: ButtonProps;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.empty, { borderColor: colors.outline }]}>
      <Text variant="small" color="secondary" center>
        {message}
      </Text>
      {action && <Action {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: space.section,
  },
  pageMessage: { maxWidth: 320 },
  action: { alignSelf: "center", marginTop: 12 },
  empty: {
    paddingVertical: 32,
    paddingHorizontal: space.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});

import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Divider, Switch } from "react-native-paper";
import { space, useTheme } from "../constants/theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const UNFOCUSABLE = Platform.OS === "web" && { inert: true };

interface RowProps {
  label: string;
  /** A gray second line. */
  detail?: string;
  /** Gray, at the right. */
  value?: string;
  icon?: IconName;
  /** Takes the chevron's place. */
  right?: ReactNode;
  /** Centered and red. */
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** One line of a `RowGroup`. */
export function Row({
  label,
  detail,
  value,
  icon,
  right,
  danger,
  disabled,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <Text
          variant="rowLabel"
          color={danger ? "danger" : "text"}
          center={danger}
        >
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {value ? (
        <Text color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ??
        (onPress && !danger && (
          <Icon name="chevron-right" size={20} color="faint" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<
  RowProps,
  "label" | "detail" | "icon" | "disabled"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // The whole row is the control, since a switch alone is under 44 high.
  const picture = (
    <View aria-hidden {...UNFOCUSABLE} style={styles.inert}>
      <Switch value={value} color={colors.live} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} right={picture} />
    </Touchable>
  );
}

export function RowGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title?: string; footnote?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      ) : null}
      <Card variant="row" style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key?: string }).key ?? index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.row,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  value: { maxWidth: "50%" },
  inert: { pointerEvents: "none" },
  group: { gap: 8 },
  rows: { padding: 0 },
  divider: { marginLeft: space.row },
});
